/** Converts between a shift's instants and the day and times of the shift form. */

import { addDays, type BusinessDaySettings } from "../business-day";
import { formatHour } from "../format";
import { DAY_MS, type Instant, toInstant, toWallClock, type WallClock } from "../time-zone";
import type { ShiftTimes } from "./types";

/** `day` is the calendar day of the start. `endTime` is null while the shift stays open. */
export type ShiftTimeFields = { day: string; startTime: string; endTime: string | null };

export function toTimeFields(shift: ShiftTimes, timeZone: string): ShiftTimeFields {
  const { day, time } = toWallClock(shift.clockInAt, timeZone);
  const endTime = shift.clockOutAt && toWallClock(shift.clockOutAt, timeZone).time;
  return { day, startTime: time, endTime };
}

/** A shift lasts at most 24 hours, so an end time before the start time is on the next day. */
export function endsNextDay({ startTime, endTime }: ShiftTimeFields): boolean {
  return endTime !== null && endTime < startTime;
}

/** An unchanged field keeps its original instant, with its seconds and its side of a DST change. */
export function toShiftTimes(
  fields: ShiftTimeFields,
  timeZone: string,
  original?: ShiftTimes,
): ShiftTimes {
  function resolveInstant(wallClock: WallClock, originalInstant?: string | null) {
    if (originalInstant) {
      const { day, time } = toWallClock(originalInstant, timeZone);
      if (day === wallClock.day && time === wallClock.time) return originalInstant;
    }
    return toInstant(wallClock, timeZone).toISOString();
  }

  const { day, startTime, endTime } = fields;
  const endDay = endsNextDay(fields) ? addDays(day, 1) : day;
  return {
    clockInAt: resolveInstant({ day, time: startTime }, original?.clockInAt),
    clockOutAt: endTime && resolveInstant({ day: endDay, time: endTime }, original?.clockOutAt),
  };
}

/** Returns the code with which the server would refuse `times`. It also checks for overlaps. */
export function findTimesError({ clockInAt, clockOutAt }: ShiftTimes, now: Instant) {
  const nowMs = new Date(now).getTime();
  const startMs = Date.parse(clockInAt);
  const endMs = clockOutAt ? Date.parse(clockOutAt) : nowMs;
  if (clockOutAt && endMs <= startMs) return "shift_reversed";
  if (Math.max(startMs, endMs) > nowMs) return "shift_in_future";
  return endMs - startMs > DAY_MS ? "shift_too_long" : null;
}

/** Suggests 09:00 to 17:00, or the part of `businessDay` so far while 17:00 is in the future. */
export function getDefaultTimeFields(
  businessDay: string,
  now: Instant,
  settings: BusinessDaySettings,
): ShiftTimeFields {
  const fields = { day: businessDay, startTime: "09:00", endTime: "17:00" };
  if (!findTimesError(toShiftTimes(fields, settings.timezone), now)) return fields;
  const startTime = formatHour(settings.dayStartHour);
  return { day: businessDay, startTime, endTime: toWallClock(now, settings.timezone).time };
}
