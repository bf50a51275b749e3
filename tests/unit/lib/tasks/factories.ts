import { applyChanges } from "@/lib/tasks/changes";
import type { ServerTask, Task, TaskItem } from "@/lib/tasks/types";

export const RUTA = { id: "ruta", displayName: "Rūta Kazlauskaitė" };

export function createItem(fields: Partial<TaskItem> = {}): TaskItem {
  const signOff = { checkedBy: null, checkedByName: null, checkedAt: null, receivedAt: null };
  return { id: "item", text: "Flush", required: true, ...signOff, ...fields };
}

export function createTask(fields: Partial<ServerTask> = {}): Task {
  const task = {
    id: "task",
    businessDay: "2027-01-11",
    dueAt: "2027-01-11T07:30:00Z",
    status: "open",
    recurrenceType: "daily",
    checklistItems: [],
    photoRequired: false,
    photoPath: null,
    completedBy: null,
    completedAt: null,
    skipSource: null,
    ...fields,
  } as ServerTask;
  return applyChanges(task, [], RUTA);
}
