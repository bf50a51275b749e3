import type { TFunction } from "i18next";

import { formatDayWithOptionalYear, formatRelativeDay, formatWeekday } from "@/lib/format";

import type { Schedule } from "./types";

function describeDays(schedule: Schedule, today: string, t: TFunction, language: string): string {
  const { type, weekdays, monthDay } = schedule.recurrence;
  switch (type) {
    case "none":
      return formatRelativeDay(schedule.startDate, today, language);
    case "daily":
      return t("tasks.recurrence.daily");
    case "weekly":
      return t("taskPlanning.templates.weekly", {
        weekdays: weekdays?.map((day) => formatWeekday(day, language, "short")).join(", "),
      });
    case "monthly":
      return t("taskPlanning.templates.monthly", { monthDay });
  }
}

/** "Daily · 09:30", "Weekly on Mo, Th · 15:00" or "Tomorrow · 10:00". */
export function describeSchedule(
  schedule: Schedule,
  today: string,
  t: TFunction,
  language: string,
) {
  return `${describeDays(schedule, today, t, language)} · ${schedule.dueTime}`;
}

/** "Next: today, Thu 14 Jan, Mon 18 Jan". */
export function describeNextDays(days: string[], today: string, t: TFunction, language: string) {
  const labels = days.map((day) => {
    if (day === today) return t("taskPlanning.editor.today");
    // Commas separate the days.
    return formatDayWithOptionalYear(day, today, language, "medium").replace(",", "");
  });
  return t("taskPlanning.editor.nextDays", { days: labels.join(", ") });
}
