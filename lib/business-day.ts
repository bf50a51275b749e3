import { DAY_MS, type Instant, toInstant, toWallClock } from "./time-zone";

/** The fields of a location that define its business day. */
export type BusinessDaySettings = { timezone: string; dayStartHour: number };

/** Adds `dayCount` calendar days to a `YYYY-MM-DD` day. */
export function addDays(day: string, dayCount: number): string {
  return new Date(Date.parse(day) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Whether an `HH:mm` time falls after midnight, at the end of its business day. */
export function isAfterMidnight(time: string, dayStartHour: number): boolean {
  return Number(time.slice(0, 2)) < dayStartHour;
}

export function getBusinessDay(
  instant: Instant,
  { timezone, dayStartHour }: BusinessDaySettings,
): string {
  const { day, time } = toWallClock(instant, timezone);
  return isAfterMidnight(time, dayStartHour) ? addDays(day, -1) : day;
}

/** Returns the instant of the `HH:mm` time `dueTime` within `businessDay`. */
export function getDueAt(
  businessDay: string,
  dueTime: string,
  { timezone, dayStartHour }: BusinessDaySettings,
): Date {
  const day = isAfterMidnight(dueTime, dayStartHour) ? addDays(businessDay, 1) : businessDay;
  return toInstant({ day, time: dueTime }, timezone);
}

/** Returns the Monday of the week of a `YYYY-MM-DD` day. */
export function getWeekStart(day: string): string {
  return addDays(day, -((new Date(day).getUTCDay() + 6) % 7));
}
