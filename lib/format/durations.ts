import { i18n } from "../i18n";

function splitDuration(seconds: number) {
  const totalMinutes = Math.floor(Math.max(seconds, 0) / 60);
  return { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
}

/** "2 h 14 min", "2 h" or "14 min", rounded down to the minute. */
export function formatDuration(seconds: number, language: string): string {
  const t = i18n.getFixedT(language);
  const { hours, minutes } = splitDuration(seconds);
  if (hours === 0) return t("common.duration.minutes", { minutes });
  if (minutes === 0) return t("common.duration.hours", { hours });
  return t("common.duration.hoursAndMinutes", { hours, minutes });
}

/** "2 h 14" or "0 h 05", for columns and badges. */
export function formatCompactDuration(seconds: number, language: string): string {
  const { hours, minutes } = splitDuration(seconds);
  return i18n.getFixedT(language)("common.duration.compact", {
    hours,
    minutes: String(minutes).padStart(2, "0"),
  });
}
