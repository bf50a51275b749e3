import { useQuery } from "@tanstack/react-query";

import { useMembership } from "@/hooks/session/use-membership";
import { useProfile } from "@/hooks/session/use-profile";
import { useApi } from "@/hooks/session/use-session";
import { BUILT_IN_LANGUAGES, findLanguageName } from "@/lib/i18n/languages";
import { HOUR_MS } from "@/lib/time-zone";

/**
 * `isAvailable` says whether the server has an engine, and is undefined until that is known.
 * `languages` are English, Lithuanian and, with an engine, those of the user's locations.
 */
export function useTranslationLanguages() {
  const api = useApi();
  const { memberships } = useProfile();
  const { data } = useQuery({
    // The codes are in the key so that a change to them fetches their names.
    queryKey: ["translation-settings", memberships.flatMap(({ location }) => location.translateTo)],
    queryFn: () => api.get("/translations/settings"),
    placeholderData: (previousData) => previousData,
    staleTime: HOUR_MS,
  });
  const languages = [...BUILT_IN_LANGUAGES, ...(data?.isAvailable ? data.languages : [])];
  return {
    isAvailable: data?.isAvailable,
    languages,
    getLanguageName: (code: string) => findLanguageName(languages, code),
  };
}

/** The languages that the selected location can add. */
export function useEngineLanguages(enabled: boolean) {
  const api = useApi();
  const { locationId } = useMembership();
  return useQuery({
    queryKey: ["translation-languages", locationId],
    queryFn: () => api.get("/translations/languages", { params: { query: { locationId } } }),
    select: (page) => page.items,
    enabled,
    meta: { persistence: "never" },
  });
}
