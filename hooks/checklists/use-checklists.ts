import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useMembership } from "@/hooks/session/use-membership";
import { useRefreshLocation } from "@/hooks/session/use-refresh-location";
import { useApi } from "@/hooks/session/use-session";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { useRequestId } from "@/hooks/use-request-id";
import { fetchAllPages } from "@/lib/api/pagination";
import type { Checklist, ChecklistFields } from "@/lib/checklists/checklist-form";
import { EDITOR_QUERY_OPTIONS } from "@/lib/query/query-client";

const getListKey = (locationId: string) => ["checklists", locationId];
const getPathParams = (checklistId: string) => ({ path: { checklist_id: checklistId } });

/** The selected location's checklists, by name. */
export function useChecklists() {
  const api = useApi();
  const { locationId } = useMembership();
  const collator = new Intl.Collator(useTranslation().i18n.language);
  const query = useQuery({
    queryKey: getListKey(locationId),
    queryFn: () =>
      fetchAllPages((page) =>
        api.get("/checklists", { params: { query: { ...page, locationId } } }),
      ),
    select: (checklists) =>
      [...checklists].sort((first, second) => collator.compare(first.name, second.name)),
  });
  useRefetchOnFocus(query);
  return query;
}

export function useChecklist(checklistId: string) {
  const api = useApi();
  const { locationId } = useMembership();
  return useQuery({
    ...EDITOR_QUERY_OPTIONS,
    queryKey: [...getListKey(locationId), checklistId],
    queryFn: () => api.get("/checklists/{checklist_id}", { params: getPathParams(checklistId) }),
  });
}

/** Creates a checklist, or updates the one with `checklistId`. */
export function useSaveChecklist(checklistId?: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { locationId } = useMembership();
  const getRequestId = useRequestId();
  const refreshLocation = useRefreshLocation();
  return useMutation({
    mutationFn: (fields: ChecklistFields) =>
      checklistId
        ? api.patch("/checklists/{checklist_id}", {
            params: getPathParams(checklistId),
            body: fields,
          })
        : api.post("/checklists", { body: { ...fields, id: getRequestId(fields), locationId } }),
    onSuccess(saved) {
      // The task editor shows a new checklist's name before the list has loaded again.
      queryClient.setQueryData<Checklist[]>(getListKey(locationId), (checklists = []) => [
        saved,
        ...checklists.filter(({ id }) => id !== saved.id),
      ]);
      refreshLocation();
    },
  });
}

export function useDeleteChecklist() {
  const api = useApi();
  return useMutation({
    mutationFn: (checklistId: string) =>
      api.delete("/checklists/{checklist_id}", { params: getPathParams(checklistId) }),
    // After a refusal, the refreshed list names the tasks that use the checklist.
    onSettled: useRefreshLocation(),
  });
}
