import { MINUTE_MS } from "../time-zone";
import type { Task, TaskItem, TaskStatus } from "./types";

/** As far ahead as the server generates recurring tasks. */
export const GENERATED_DAY_COUNT = 7;

const UNDO_WINDOW_MS = 5 * MINUTE_MS;

export function isFinished(task: Pick<Task, "status">): boolean {
  return task.status === "done" || task.status === "skipped";
}

/** A cached task becomes overdue without asking the server. */
export function getTaskStatus(task: Task, now: number): TaskStatus {
  if (isFinished(task)) return task.status;
  return Date.parse(task.dueAt) < now ? "overdue" : "open";
}

/** Seconds from the due time to the completion, or to `now` while the task is unfinished. */
export function getDelaySeconds(task: Task, now: number): number {
  const end = task.completedAt ? Date.parse(task.completedAt) : now;
  const delaySeconds = (end - Date.parse(task.dueAt)) / 1000;
  // Durations are shown in whole minutes, and a late task must not read "0 min late".
  return delaySeconds > 0 ? Math.max(delaySeconds, 60) : 0;
}

export function countCheckedItems(task: Task): number {
  return task.checklistItems.filter((item) => item.checkedBy).length;
}

export type MissingRequirements = { items: TaskItem[]; isPhotoMissing: boolean };

/** Null when nothing blocks the completion. */
export function getMissingRequirements(task: Task): MissingRequirements | null {
  const items = task.checklistItems.filter((item) => item.required && !item.checkedBy);
  const isPhotoMissing = task.photoRequired && !task.photo;
  return items.length > 0 || isPhotoMissing ? { items, isPhotoMissing } : null;
}

/** A one-off task may be done early; an occurrence of a recurring one waits for its day. */
export function canWorkOn(task: Task, today: string): boolean {
  return !isFinished(task) && (task.recurrenceType === "none" || task.businessDay <= today);
}

export function hasRequirements(task: Task): boolean {
  return task.photoRequired || task.checklistItems.some((item) => item.required);
}

export function canUndo(task: Task, membershipId: string, now: number): boolean {
  return (
    task.completedBy === membershipId &&
    task.completedAt !== null &&
    now - Date.parse(task.completedAt) <= UNDO_WINDOW_MS
  );
}

/** Skipped tasks count neither way. */
export function getProgress(tasks: readonly Task[]) {
  return {
    doneCount: tasks.filter((task) => task.status === "done").length,
    totalCount: tasks.filter((task) => task.status !== "skipped").length,
  };
}
