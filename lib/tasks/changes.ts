import type { PhotoPayload } from "../media/upload-photos";
import { isFinished } from "./rules";
import type { ServerTask, Task } from "./types";

export type TaskAction =
  | { kind: "check"; itemId: string; checked: boolean }
  | ({ kind: "photo" } & PhotoPayload)
  | { kind: "complete" | "undo" };

export type TaskChange = TaskAction & { occurredAt: string };

type Author = { id: string; displayName: string };

const NO_COMPLETION = { completedBy: null, completedByName: null, completedAt: null };
const NO_SIGN_OFF = { checkedBy: null, checkedByName: null, checkedAt: null, receivedAt: null };

/** Predicts the server's result, including that the first writer wins. */
function applyChange(task: Task, change: TaskChange, { id, displayName }: Author): Task {
  const { occurredAt } = change;
  if (change.kind === "undo") {
    return task.completedBy === id ? { ...task, ...NO_COMPLETION, status: "open" } : task;
  }
  if (isFinished(task) && task.skipSource !== "schedule") return task;
  switch (change.kind) {
    case "check": {
      const signOff = change.checked
        ? { checkedBy: id, checkedByName: displayName, checkedAt: occurredAt }
        : NO_SIGN_OFF;
      const checklistItems = task.checklistItems.map((item) =>
        item.id === change.itemId && Boolean(item.checkedBy) !== change.checked
          ? { ...item, ...signOff }
          : item,
      );
      return { ...task, checklistItems };
    }
    case "photo":
      return {
        ...task,
        photo: change.photos[0] ?? null,
        photoAddedBy: id,
        photoAddedByName: displayName,
        photoAddedAt: occurredAt,
      };
    case "complete":
      return {
        ...task,
        status: "done",
        skipSource: null,
        completedBy: id,
        completedByName: displayName,
        completedAt: occurredAt,
        receivedAt: null,
      };
  }
}

export function applyChanges(
  task: ServerTask,
  changes: readonly TaskChange[],
  author: Author,
): Task {
  return changes.reduce<Task>((result, change) => applyChange(result, change, author), {
    ...task,
    photo: task.photoPath,
    hasDelayedChanges: false,
  });
}
