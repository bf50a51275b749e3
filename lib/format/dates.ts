import { format } from "date-fns/format";
import { enUS } from "date-fns/locale/en-US";
import { lt } from "date-fns/locale/lt";
import { parseISO } from "date-fns/parseISO";

import { addDays } from "../business-day";
import { DEFAULT_LANGUAGE, i18n, isLanguage } from "../i18n";
import { type Instant, toWallClock } from "../time-zone";

const LOCALES = { en: enUS, lt };

// "c" is the stand-alone weekday: "E" would give the Lithuanian accusative.
const DAY_PATTERNS = {
  long: { en: "cccc, d MMM", lt: "cccc, MMMM d 'd.'" },
  medium: { en: "ccc, d MMM", lt: "cccccc, MMMM d 'd.'" },
  short: { en: "d MMM", lt: "MMMM d 'd.'" },
  year: { en: "d MMM yyyy", lt: "yyyy-MM-dd" },
  month: { en: "LLLL yyyy", lt: "yyyy 'm.' LLLL" },
  weekday: { en: "cccc", lt: "cccc" },
  weekdayShort: { en: "cccccc", lt: "cccccc" },
};

type DayStyle = keyof typeof DAY_PATTERNS;

const REFERENCE_MONDAY = "2024-01-01";

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Formats a `YYYY-MM-DD` day. A leading weekday is capitalized; a Lithuanian month is not. */
export function formatDay(day: string, language: string, style: DayStyle = "medium"): string {
  const catalogLanguage = isLanguage(language) ? language : DEFAULT_LANGUAGE;
  const pattern = DAY_PATTERNS[style][catalogLanguage];
  // parseISO and format both use the device's zone, so the day cannot shift.
  const text = format(parseISO(day), pattern, { locale: LOCALES[catalogLanguage] });
  return pattern.startsWith("c") ? capitalizeText(text) : text;
}

/** Formats `day` in `style`, or with its year if that differs from `referenceDay`'s. */
export function formatDayWithOptionalYear(
  day: string,
  referenceDay: string,
  language: string,
  style: DayStyle,
): string {
  return formatDay(day, language, day.slice(0, 4) === referenceDay.slice(0, 4) ? style : "year");
}

/** `isoWeekday` runs from 1 (Monday) to 7 (Sunday). */
export function formatWeekday(
  isoWeekday: number,
  language: string,
  width: "long" | "short" = "long",
): string {
  return formatDay(
    addDays(REFERENCE_MONDAY, isoWeekday - 1),
    language,
    width === "long" ? "weekday" : "weekdayShort",
  );
}

/** "Today", "Yesterday" or "Tomorrow", else the date, with its year if that differs from `today`'s. */
export function formatRelativeDay(
  day: string,
  today: string,
  language: string,
  style: DayStyle = "medium",
): string {
  const t = i18n.getFixedT(language);
  if (day === today) return t("common.today");
  if (day === addDays(today, -1)) return t("common.yesterday");
  if (day === addDays(today, 1)) return t("common.tomorrow");
  return formatDayWithOptionalYear(day, today, language, style);
}

/** Names a shared month once: "4–10 Jan", "sausio 4–10 d.". */
export function formatDayRange(firstDay: string, lastDay: string, language: string): string {
  const firstText = formatDayWithOptionalYear(firstDay, lastDay, language, "short");
  const lastText = formatDayWithOptionalYear(lastDay, firstDay, language, "short");
  if (firstDay === lastDay) return lastText;
  return firstDay.slice(0, 7) === lastDay.slice(0, 7)
    ? lastText.replace(/\d+/, (dayNumber) => `${Number(firstDay.slice(8))}–${dayNumber}`)
    : `${firstText} – ${lastText}`;
}

/** 24-hour time, "08:52", in both languages. */
export function formatTime(instant: Instant, timeZone: string): string {
  return toWallClock(instant, timeZone).time;
}

export function formatDateTime(
  instant: Instant,
  timeZone: string,
  language: string,
  style: DayStyle = "short",
): string {
  const { day, time } = toWallClock(instant, timeZone);
  return `${formatDay(day, language, style)}, ${time}`;
}

/** "08:52" on the calendar day of `now`, else "Yesterday, 08:52" or "9 Jan, 08:52". */
export function formatRelativeDateTime(
  instant: Instant,
  now: Instant,
  timeZone: string,
  language: string,
): string {
  const { day, time } = toWallClock(instant, timeZone);
  const today = toWallClock(now, timeZone).day;
  return day === today ? time : `${formatRelativeDay(day, today, language, "short")}, ${time}`;
}

/** 4 gives "04:00". */
export function formatHour(hour: number): string {
  return `${String(hour).padStart(2, "0")}:00`;
}
