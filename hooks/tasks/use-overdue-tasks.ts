import { useInfiniteQuery, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef } from "react";

import { useMembership } from "@/hooks/session/use-membership";
import { useApi } from "@/hooks/session/use-session";
import { useBusinessDay } from "@/hooks/use-now";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { CURSOR_QUERY_OPTIONS, listPageItems } from "@/lib/api/pagination";

import { refreshOverdueGroups } from "./cache";
import { taskKeys } from "./keys";
import { useApplyQueuedChanges } from "./use-queued-changes";

/** The tasks left open on earlier business days, one group a template. */
export function useOverdueGroups() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { locationId } = useMembership();
  const applyQueuedChanges = useApplyQueuedChanges();
  const query = useQuery({
    queryKey: taskKeys.overdueGroups(locationId),
    queryFn: () => api.get("/tasks/overdue-groups", { params: { query: { locationId } } }),
    select: ({ taskCount, items }) => ({
      taskCount,
      items: items.map((group) => ({ ...group, latestTask: applyQueuedChanges(group.latestTask) })),
    }),
  });
  useRefetchOnFocus(query);

  const today = useBusinessDay();
  const loadedDay = useRef(today);
  useEffect(() => {
    if (loadedDay.current !== today) refreshOverdueGroups(queryClient, locationId);
    loadedDay.current = today;
  }, [locationId, queryClient, today]);

  return query;
}

/** One template's overdue tasks of earlier business days, latest first. */
export function useMissedTasks(templateId: string) {
  const api = useApi();
  const { locationId } = useMembership();
  const applyQueuedChanges = useApplyQueuedChanges();
  const query = useInfiniteQuery({
    queryKey: taskKeys.overdue(locationId, templateId),
    queryFn: ({ pageParam: cursor }) =>
      api.get("/tasks/overdue", { params: { query: { locationId, templateId, cursor } } }),
    ...CURSOR_QUERY_OPTIONS,
    select: (data) => listPageItems(data).map(applyQueuedChanges),
  });
  useRefetchOnFocus(query);
  return query;
}
