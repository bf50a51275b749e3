import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { useMembership } from "@/hooks/session/use-membership";
import { useApi } from "@/hooks/session/use-session";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import type { ApiClient } from "@/lib/api/client";
import { fetchAllPages } from "@/lib/api/pagination";
import { BUILT_IN_LANGUAGES, findLanguageName } from "@/lib/i18n/languages";

const SEARCH_DELAY_MS = 250;
export const MAX_SEARCH_LENGTH = 200;

export const procedureKeys = {
  lists: (locationId: string) => ["procedures", locationId, "list"],
  search: (locationId: string, text: string) => ["procedures", locationId, "list", text],
  detail: (locationId: string, id: string) => ["procedures", locationId, "detail", id],
  languages: (locationId: string) => ["procedures", locationId, "languages"],
  import: (locationId: string, id?: string) => ["procedures", locationId, "import", id],
};

function fetchAllProcedures(api: ApiClient, locationId: string, search?: string) {
  return fetchAllPages((page) =>
    api.get("/procedures", { params: { query: { ...page, locationId, search } } }),
  );
}

export function useProcedures() {
  const api = useApi();
  const { locationId } = useMembership();
  return useQuery({
    queryKey: procedureKeys.lists(locationId),
    queryFn: () => fetchAllProcedures(api, locationId),
    // Drafts also arrive from imports and from the questions inbox.
    staleTime: 0,
  });
}

/** Finds the ids of the procedures whose full text matches `search`. */
export function useTextSearch(search: string) {
  const api = useApi();
  const { locationId } = useMembership();
  const text = useDebouncedValue(search, SEARCH_DELAY_MS);
  const { data, isFetching, isError } = useQuery({
    queryKey: procedureKeys.search(locationId, text),
    queryFn: async () => (await fetchAllProcedures(api, locationId, text)).map(({ id }) => id),
    enabled: text !== "",
    placeholderData: text === "" ? undefined : keepPreviousData,
    networkMode: "always",
    gcTime: 0,
    meta: { persistence: "never" },
  });
  return { ids: data ?? [], isSearching: isFetching || text !== search, hasFailed: isError };
}

export function useProcedure(procedureId: string) {
  const api = useApi();
  const { locationId } = useMembership();
  return useQuery({
    queryKey: procedureKeys.detail(locationId, procedureId),
    queryFn: () =>
      api.get("/procedures/{procedure_id}", { params: { path: { procedure_id: procedureId } } }),
  });
}

/** The languages that a manager can write in. */
export function useWritingLanguages() {
  const api = useApi();
  const { locationId } = useMembership();
  const { data } = useQuery({
    queryKey: procedureKeys.languages(locationId),
    queryFn: () => api.get("/procedure-languages", { params: { query: { locationId } } }),
  });
  const languages = data?.items ?? BUILT_IN_LANGUAGES;
  return {
    languages,
    getLanguageName: (code: string) => findLanguageName(languages, code),
  };
}
