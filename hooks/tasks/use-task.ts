import { useIsFocused } from "@react-navigation/native";
import { type QueryClient, queryOptions, useQuery, useQueryClient } from "@tanstack/react-query";

import { useMembership } from "@/hooks/session/use-membership";
import { useApi } from "@/hooks/session/use-session";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import type { ApiClient } from "@/lib/api/client";

import { findListedTask, storeTask } from "./cache";
import { taskKeys } from "./keys";
import { useApplyQueuedChanges } from "./use-queued-changes";

const POLL_INTERVAL_MS = 3000;

type TaskScope = { api: ApiClient; queryClient: QueryClient; locationId: string; taskId: string };

/** The query starts from the copy in a cached list, so it has data offline. */
export function getTaskOptions({ api, queryClient, locationId, taskId }: TaskScope) {
  return queryOptions({
    queryKey: taskKeys.detail(locationId, taskId),
    async queryFn() {
      const task = await api.get("/tasks/{task_id}", { params: { path: { task_id: taskId } } });
      return storeTask(queryClient, task);
    },
    initialData: () => findListedTask(queryClient, locationId, taskId),
  });
}

/** With `poll`, colleagues' checks show within seconds. */
export function useTask(taskId: string, { poll = false } = {}) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { locationId } = useMembership();
  const query = useQuery({
    ...getTaskOptions({ api, queryClient, locationId, taskId }),
    refetchOnMount: "always",
    refetchInterval: useIsFocused() && poll && POLL_INTERVAL_MS,
    select: useApplyQueuedChanges(),
  });
  useRefetchOnFocus(query);
  return query;
}
