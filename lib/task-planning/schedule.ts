/** Mirrors the server's recurrence rules, for the editor's preview. */
import { getDate } from "date-fns/getDate";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { getISODay } from "date-fns/getISODay";
import { parseISO } from "date-fns/parseISO";

import { addDays, type BusinessDaySettings, getBusinessDay, getDueAt } from "../business-day";
import type { Recurrence, Schedule } from "./types";

const MAX_OCCURRENCE_INTERVAL_DAYS = 31;

function isScheduledOn({ startDate, recurrence }: Schedule, day: string): boolean {
  if (day < startDate) return false;
  const date = parseISO(day);
  switch (recurrence.type) {
    case "none":
      return day === startDate;
    case "daily":
      return true;
    case "weekly":
      return recurrence.weekdays?.includes(getISODay(date)) ?? false;
    case "monthly":
      return getDate(date) === Math.min(recurrence.monthDay ?? 1, getDaysInMonth(date));
  }
}

/** Returns up to `count` business days of `schedule`, from `fromDay` inclusive. */
export function listNextDays(schedule: Schedule, fromDay: string, count: number): string[] {
  const firstDay = schedule.startDate > fromDay ? schedule.startDate : fromDay;
  const length = count * MAX_OCCURRENCE_INTERVAL_DAYS;
  return Array.from({ length }, (_, offset) => addDays(firstDay, offset))
    .filter((day) => isScheduledOn(schedule, day))
    .slice(0, count);
}

/** Whether `schedule` has an occurrence on the current business day that is already due. */
export function hasDueTimePassed(schedule: Schedule, now: number, location: BusinessDaySettings) {
  const today = getBusinessDay(now, location);
  const dueAt = getDueAt(today, schedule.dueTime, location);
  return isScheduledOn(schedule, today) && dueAt.getTime() <= now;
}

/** A weekly or monthly recurrence starts with the weekday or the month day of `startDate`. */
export function createRecurrence(type: Recurrence["type"], startDate: string): Recurrence {
  const date = parseISO(startDate);
  return {
    type,
    weekdays: type === "weekly" ? [getISODay(date)] : [],
    monthDay: type === "monthly" ? getDate(date) : null,
  };
}
