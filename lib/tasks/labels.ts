import type { TFunction } from "i18next";

import {
  formatDateTime,
  formatDuration,
  formatNameList,
  formatTime,
  getFirstName,
} from "../format";
import { DAY_MS, type Instant, toWallClock } from "../time-zone";
import type { MissingRequirements } from "./rules";
import type { Task } from "./types";

/** Who is looking at a task, where and when. */
export type TaskViewer = { membershipId: string; timeZone: string; now: number };

export function formatDelay(seconds: number, t: TFunction, language: string): string {
  const dayCount = Math.floor((seconds * 1000) / DAY_MS);
  return dayCount > 0
    ? t("tasks.dayCount", { count: dayCount })
    : formatDuration(seconds, language);
}

/** The time alone on the task's own day, and with the date on any other. */
export function formatWorkTime(instant: Instant, task: Task, timeZone: string, language: string) {
  const taskDays = [task.businessDay, toWallClock(task.dueAt, timeZone).day];
  return taskDays.includes(toWallClock(instant, timeZone).day)
    ? formatTime(instant, timeZone)
    : formatDateTime(instant, timeZone, language);
}

type SignOff = { by: string | null; name: string | null; at: string | null };

/** "Jonas · 08:41", or undefined while nobody has signed. */
export function formatSignOff(
  { by, name, at }: SignOff,
  task: Task,
  viewer: TaskViewer,
  t: TFunction,
  language: string,
): string | undefined {
  if (!at) return undefined;
  const signer = by === viewer.membershipId ? t("common.you") : getFirstName(name ?? "");
  return `${signer} · ${formatWorkTime(at, task, viewer.timeZone, language)}`;
}

export function describeMissing(missing: MissingRequirements, t: TFunction, language: string) {
  const count = missing.items.length;
  const parts = [
    ...(count > 0 ? [t("tasks.detail.requiredSteps", { count })] : []),
    ...(missing.isPhotoMissing ? [t("tasks.detail.aPhoto")] : []),
  ];
  return t("tasks.detail.stillNeeded", { list: formatNameList(parts, language) });
}
