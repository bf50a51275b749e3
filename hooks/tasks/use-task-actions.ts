import { useCallback } from "react";

import { useEnqueue } from "@/hooks/offline-queue/use-offline-queue";
import { useMembership } from "@/hooks/session/use-membership";
import type { TaskAction } from "@/lib/tasks/changes";
import type { Task } from "@/lib/tasks/types";

import { taskWrite } from "./queued-writes";

/** Returns a function that queues work on a task. It resolves to whether the work was stored. */
export function useQueueTaskAction() {
  const enqueue = useEnqueue(taskWrite);
  const timeZone = useMembership().location.timezone;
  return useCallback(
    async (task: Task, action: TaskAction) =>
      (await enqueue(task.id, { ...action, taskTitle: task.title, timeZone })) !== null,
    [enqueue, timeZone],
  );
}
