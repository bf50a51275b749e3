import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { getInterruptedPickerId, usePhotoPicker } from "@/hooks/media/use-photo-picker";
import { useQueueEntries, useSendProgress } from "@/hooks/offline-queue/use-offline-queue";
import { useMembership } from "@/hooks/session/use-membership";
import { useApi } from "@/hooks/session/use-session";
import type { Task } from "@/lib/tasks/types";

import { taskWrite } from "./queued-writes";
import { getTaskOptions } from "./use-task";
import { useQueueTaskAction } from "./use-task-actions";

const PICKER_ID_PREFIX = "taskProof:";

/** Takes or picks a task's proof photo and queues it. */
export function useProofCapture(task: Task) {
  const queueAction = useQueueTaskAction();
  const photoEntry = useQueueEntries(taskWrite, task.id)
    .filter(({ payload }) => payload.kind === "photo")
    .at(-1);
  const picker = usePhotoPicker({
    pickerId: PICKER_ID_PREFIX + task.id,
    onPhotos: (photos) => queueAction(task, { kind: "photo", photos, photoPaths: [] }),
  });
  return { ...picker, uploadProgress: useSendProgress(photoEntry?.id) ?? undefined };
}

/** If Android killed the app while the camera was open, reopens the task to receive its photo. */
export function useResumeProofCapture(): void {
  const navigation = useNavigation();
  const api = useApi();
  const queryClient = useQueryClient();
  const { locationId } = useMembership();

  useEffect(() => {
    async function openInterruptedTask() {
      const pickerId = await getInterruptedPickerId();
      if (!pickerId?.startsWith(PICKER_ID_PREFIX)) return;
      const taskId = pickerId.slice(PICKER_ID_PREFIX.length);
      // A task that this user cannot load here would otherwise open on every start.
      const task = await queryClient
        .ensureQueryData(getTaskOptions({ api, queryClient, locationId, taskId }))
        .catch(() => undefined);
      if (task?.locationId === locationId) navigation.navigate("TaskDetail", { taskId });
    }
    void openInterruptedTask();
  }, [api, locationId, navigation, queryClient]);
}
