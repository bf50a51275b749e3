import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { parseISO } from "date-fns/parseISO";

import { addDays, getWeekStart } from "@/lib/business-day";
import { getErrorText } from "@/lib/i18n";

/** Business days, inclusive. */
export type DayRange = { from: string; to: string };

export const RANGE_PRESETS = ["thisWeek", "lastWeek", "thisMonth", "lastMonth"] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

const MAX_DAY_COUNT = 366;

function getWeekRange(day: string): DayRange {
  const from = getWeekStart(day);
  return { from, to: addDays(from, 6) };
}

function getMonthRange(day: string): DayRange {
  const month = day.slice(0, 7);
  return { from: `${month}-01`, to: `${month}-${getDaysInMonth(parseISO(day))}` };
}

/** Weeks run from Monday to Sunday. */
export function getPresetRange(preset: RangePreset, today: string): DayRange {
  const getRange = preset === "thisWeek" || preset === "lastWeek" ? getWeekRange : getMonthRange;
  const current = getRange(today);
  const isCurrent = preset === "thisWeek" || preset === "thisMonth";
  return isCurrent ? current : getRange(addDays(current.from, -1));
}

/** Returns the reason for which the server would refuse the range, if any. */
export function describeRangeError({ from, to }: DayRange): string | undefined {
  if (to < from) return getErrorText("report_range_reversed");
  if (to < addDays(from, MAX_DAY_COUNT)) return undefined;
  return getErrorText("report_range_too_long", { maxDayCount: MAX_DAY_COUNT });
}
