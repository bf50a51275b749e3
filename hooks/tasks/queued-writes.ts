import { hasErrorCode } from "@/lib/api/errors";
import { formatTime } from "@/lib/format";
import { describeError, i18n } from "@/lib/i18n";
import { sendWithPhotos } from "@/lib/media/upload-photos";
import type { QueuedWrite, QueueEntry, SendContext } from "@/lib/offline-queue/types";
import type { TaskAction } from "@/lib/tasks/changes";
import type { ServerTask } from "@/lib/tasks/types";

import { refreshOverdueGroups, storeTask } from "./cache";

/** The entry's `groupId` is the task's id. */
type TaskPayload = TaskAction & { taskTitle: string; timeZone: string };

async function sendAction(
  entry: QueueEntry<TaskPayload>,
  context: SendContext<TaskPayload>,
): Promise<ServerTask> {
  const { id, groupId, occurredAt, payload } = entry;
  const { api } = context;
  const params = { path: { task_id: groupId } };
  switch (payload.kind) {
    case "check":
      return api.put("/tasks/{task_id}/items/{item_id}", {
        params: { path: { task_id: groupId, item_id: payload.itemId } },
        body: { checked: payload.checked, occurredAt },
      });
    case "complete":
      return api.post("/tasks/{task_id}/complete", { params, body: { id, occurredAt } });
    case "undo":
      return api.post("/tasks/{task_id}/undo", { params, body: { id, occurredAt } });
    case "photo":
      return sendWithPhotos<typeof payload, ServerTask>(
        { ...entry, payload },
        context,
        ([photoPath = ""]) =>
          api.put("/tasks/{task_id}/photo", { params, body: { photoPath, occurredAt } }),
      );
  }
}

/** One kind for all work on a task, so that screens read its changes as one ordered list. */
export const taskWrite: QueuedWrite<TaskPayload> = {
  kind: "task",

  async send(entry, context) {
    storeTask(context.queryClient, await sendAction(entry, context));
    if (entry.payload.kind === "complete" || entry.payload.kind === "undo") {
      refreshOverdueGroups(context.queryClient, entry.locationId);
    }
  },

  async resolveConflict({ groupId, locationId, payload }, error, { api, queryClient }) {
    const task = await api.get("/tasks/{task_id}", { params: { path: { task_id: groupId } } });
    storeTask(queryClient, task);
    refreshOverdueGroups(queryClient, locationId);
    if (!hasErrorCode(error, "task_already_completed") || !task.completedAt) {
      return describeError(error);
    }
    return i18n.t("tasks.queue.lostRace", {
      name: task.completedByName,
      title: task.title,
      time: formatTime(task.completedAt, payload.timeZone),
    });
  },

  describe(payload) {
    const action = payload.kind === "check" && !payload.checked ? "uncheck" : payload.kind;
    return { title: i18n.t(`tasks.queue.${action}`), subtitle: payload.taskTitle };
  },

  listFiles: (payload) => (payload.kind === "photo" ? payload.photos : []),
};
