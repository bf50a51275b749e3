import { useCallback } from "react";

import { useQueueEntries, useQueueState } from "@/hooks/offline-queue/use-offline-queue";
import { useMembership } from "@/hooks/session/use-membership";
import { useIsOnline } from "@/hooks/use-connection";
import { applyChanges } from "@/lib/tasks/changes";
import type { ServerTask, Task } from "@/lib/tasks/types";

import { taskWrite } from "./queued-writes";

/** Returns a function that draws the user's pending changes over a task from the server. */
export function useApplyQueuedChanges(): (task: ServerTask) => Task {
  const { id, displayName } = useMembership();
  const entries = useQueueEntries(taskWrite);
  const retryingTaskIds = useQueueState(({ backoffs }) => Object.keys(backoffs));
  const isOnline = useIsOnline();

  return useCallback(
    (task) => {
      const changes = entries
        .filter(({ groupId, status }) => groupId === task.id && status === "pending")
        .map(({ payload, occurredAt }) => ({ ...payload, occurredAt }));
      return {
        ...applyChanges(task, changes, { id, displayName }),
        hasDelayedChanges: changes.length > 0 && (!isOnline || retryingTaskIds.includes(task.id)),
      };
    },
    [displayName, entries, id, isOnline, retryingTaskIds],
  );
}
