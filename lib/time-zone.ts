/**
 * Conversions between instants and a time zone's wall clock.
 *
 * Hermes differs between iOS and Android in `timeZoneName` (which @date-fns/tz reads) and in
 * `formatToParts` (facebook/hermes issues 1001 and 1601). This module uses numeric `format` output only.
 */

/** An ISO 8601 string with an offset, epoch milliseconds or a `Date`. */
export type Instant = string | number | Date;

/** `day` is `YYYY-MM-DD` and `time` is `HH:mm`. */
export type WallClock = { day: string; time: string };

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Hermes accepts only the names that the OS lists, and for these zones that can be the former name. */
const FORMER_ZONE_NAMES: Record<string, string> = {
  "America/Argentina/Buenos_Aires": "America/Buenos_Aires",
  "America/Nuuk": "America/Godthab",
  "Asia/Ho_Chi_Minh": "Asia/Saigon",
  "Asia/Kathmandu": "Asia/Katmandu",
  "Asia/Kolkata": "Asia/Calcutta",
  "Asia/Yangon": "Asia/Rangoon",
  "Atlantic/Faroe": "Atlantic/Faeroe",
  "Europe/Kyiv": "Europe/Kiev",
};

type Zone = { formatter: Intl.DateTimeFormat; offsetsByUtcDay: Map<number, number> };

const zones = new Map<string, Zone>();

function createFormatter(timeZone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat("en-US", {
      timeZone,
      hour12: false,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
    });
  } catch (error) {
    const formerName = FORMER_ZONE_NAMES[timeZone];
    if (formerName === undefined) throw error;
    return createFormatter(formerName);
  }
}

function getZone(timeZone: string): Zone {
  const zone = zones.get(timeZone) ?? {
    formatter: createFormatter(timeZone),
    offsetsByUtcDay: new Map(),
  };
  zones.set(timeZone, zone);
  return zone;
}

function readOffsetMs({ formatter }: Zone, epochMs: number): number {
  const fields = formatter.format(epochMs).match(/\d+/g) ?? [];
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = fields.map(Number);
  // With `hour12: false`, some engines print the hour after midnight as 24.
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallClockMs - Math.floor(epochMs / MINUTE_MS) * MINUTE_MS;
}

function getUtcMidnightOffsetMs(zone: Zone, utcDay: number): number {
  const offsetMs = zone.offsetsByUtcDay.get(utcDay) ?? readOffsetMs(zone, utcDay * DAY_MS);
  zone.offsetsByUtcDay.set(utcDay, offsetMs);
  return offsetMs;
}

/** An Intl call is slow on Hermes, so only a day on which the offset changes needs one per instant. */
function getOffsetMs(epochMs: number, timeZone: string): number {
  const zone = getZone(timeZone);
  const utcDay = Math.floor(epochMs / DAY_MS);
  const offsetMs = getUtcMidnightOffsetMs(zone, utcDay);
  return offsetMs === getUtcMidnightOffsetMs(zone, utcDay + 1)
    ? offsetMs
    : readOffsetMs(zone, epochMs);
}

export function toWallClock(instant: Instant, timeZone: string): WallClock {
  const epochMs = new Date(instant).getTime();
  const isoText = new Date(epochMs + getOffsetMs(epochMs, timeZone)).toISOString();
  return { day: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

/** A time that DST skips moves forward by the gap; a time that it repeats takes the first. */
export function toInstant({ day, time }: WallClock, timeZone: string): Date {
  const wallClockMs = Date.parse(`${day}T${time}Z`);
  const offsetBeforeMs = getOffsetMs(wallClockMs - DAY_MS, timeZone);
  const offsetAfterMs = getOffsetMs(wallClockMs + DAY_MS, timeZone);
  const offsetMs = [offsetBeforeMs, offsetAfterMs].find(
    (candidateMs) => getOffsetMs(wallClockMs - candidateMs, timeZone) === candidateMs,
  );
  return new Date(wallClockMs - (offsetMs ?? offsetBeforeMs));
}
