import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { getInterruptedPickerId, usePhotoPicker } from "@/hooks/media/use-photo-picker";
import { useQueueEntries, useSendProgress } from "@/hooks/offline-queue/use-offline-queue";
import type { Task } from "@/lib/tasks/types";

import { taskWrite } from "./queued-writes";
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
  useEffect(() => {
    void getInterruptedPickerId().then((pickerId) => {
      if (!pickerId?.startsWith(PICKER_ID_PREFIX)) return;
      navigation.navigate("TaskDetail", { taskId: pickerId.slice(PICKER_ID_PREFIX.length) });
    });
  }, [navigation]);
}
