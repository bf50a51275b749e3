import { formatTime } from "../format";
import type { Instant } from "../time-zone";
import type { Shift, ShiftTimes } from "./types";

/** How often a running duration is redrawn. */
export const TIMER_STEP_MS = 5000;

const AUTO_CLOSE_AFTER_SECONDS = 16 * 3600;

/** Returns elapsed time, so a DST change counts. An open shift runs until `now`. */
export function getWorkedSeconds({ clockInAt, clockOutAt }: ShiftTimes, now: Instant): number {
  return Math.max(new Date(clockOutAt ?? now).getTime() - Date.parse(clockInAt), 0) / 1000;
}

/** Whether the server closes this open shift, or has closed it while the phone was offline. */
export function isExpired(shift: ShiftTimes, now: Instant): boolean {
  return getWorkedSeconds(shift, now) >= AUTO_CLOSE_AFTER_SECONDS;
}

/** Whether the finish is still the automatic one, which is rarely the time to approve. */
export function hasAutomaticFinish(shift: Pick<Shift, "status" | "corrected">): boolean {
  return shift.status === "autoClosed" && !shift.corrected;
}

export function sumWorkedSeconds(shifts: readonly ShiftTimes[], now: Instant): number {
  return shifts.reduce((total, shift) => total + getWorkedSeconds(shift, now), 0);
}

/** "06:38 – 14:30", or "06:38 – …" for an open shift. */
export function formatTimeRange({ clockInAt, clockOutAt }: ShiftTimes, timeZone: string): string {
  const endText = clockOutAt ? formatTime(clockOutAt, timeZone) : "…";
  return `${formatTime(clockInAt, timeZone)} – ${endText}`;
}
