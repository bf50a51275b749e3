import { type QueryClient, queryOptions, replaceEqualDeep } from "@tanstack/react-query";

import { taskKeys } from "@/hooks/tasks/keys";
import type { ApiClient } from "@/lib/api/client";
import { hasErrorCode } from "@/lib/api/errors";
import { mergeChanges } from "@/lib/comments/thread";
import type { Thread } from "@/lib/comments/types";

export type ThreadScope = {
  api: ApiClient;
  queryClient: QueryClient;
  locationId: string;
  taskId: string;
};

export function getThreadKey({ locationId, taskId }: ThreadScope) {
  return ["comments", locationId, taskId, "thread"];
}

export function getCachedThread(scope: ThreadScope): Thread | undefined {
  return scope.queryClient.getQueryData(getThreadKey(scope));
}

/** Leaves the cache alone if nothing changes, since each write to it is also saved to disk. */
export function updateCachedThread(scope: ThreadScope, update: (thread: Thread) => Thread): void {
  const thread = getCachedThread(scope);
  const updated = thread && replaceEqualDeep(thread, update(thread));
  if (updated !== thread) scope.queryClient.setQueryData(getThreadKey(scope), updated);
}

/** Task cards show comment counts. Their lists refresh when they are next on screen. */
export function invalidateTaskCounts({ queryClient, locationId }: ThreadScope): void {
  void queryClient.invalidateQueries({ queryKey: taskKeys.all(locationId), refetchType: "none" });
}

export function fetchThreadPage({ api, taskId }: ThreadScope, query = {}): Promise<Thread> {
  return api.get("/tasks/{task_id}/comments", { params: { path: { task_id: taskId }, query } });
}

/** Asks only for the changes, unless nothing is cached or the cache is too far behind. */
export async function fetchCurrentThread(scope: ThreadScope): Promise<Thread> {
  const cached = getCachedThread(scope);
  if (!cached) return fetchThreadPage(scope);
  try {
    const changes = await scope.api.get("/tasks/{task_id}/comments/changes", {
      params: { path: { task_id: scope.taskId }, query: { since: cached.revision } },
    });
    return mergeChanges(getCachedThread(scope) ?? cached, changes);
  } catch (error) {
    if (hasErrorCode(error, "revision_expired")) return fetchThreadPage(scope);
    throw error;
  }
}

export function getThreadOptions(scope: ThreadScope) {
  return queryOptions({ queryKey: getThreadKey(scope), queryFn: () => fetchCurrentThread(scope) });
}

export function getAudienceOptions({ api, locationId, taskId }: ThreadScope) {
  return queryOptions({
    queryKey: ["comments", locationId, taskId, "audience"],
    queryFn: () => api.get("/tasks/{task_id}/audience", { params: { path: { task_id: taskId } } }),
  });
}
