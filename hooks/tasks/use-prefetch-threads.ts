import { useQueries, useQueryClient } from "@tanstack/react-query";

import { getThreadOptions } from "@/hooks/comments/thread-queries";
import { useApi } from "@/hooks/session/use-session";
import { isFinished } from "@/lib/tasks/rules";
import type { Task } from "@/lib/tasks/types";
import { HOUR_MS } from "@/lib/time-zone";

const MAX_THREAD_COUNT = 30;

/** Caches the comments and handover notes of the next unfinished tasks, for reading offline. */
export function usePrefetchThreads(tasks: readonly Task[]): void {
  const api = useApi();
  const queryClient = useQueryClient();
  useQueries({
    queries: tasks
      .filter((task) => !isFinished(task))
      .slice(0, MAX_THREAD_COUNT)
      .map(({ id, locationId, unreadCommentCount }) => ({
        ...getThreadOptions({ api, queryClient, locationId, taskId: id }),
        staleTime: unreadCommentCount > 0 ? 0 : HOUR_MS,
        notifyOnChangeProps: [],
      })),
  });
}
