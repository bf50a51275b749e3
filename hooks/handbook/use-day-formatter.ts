import { useTranslation } from "react-i18next";

import { useMembership } from "@/hooks/session/use-membership";
import { useBusinessDay } from "@/hooks/use-now";
import { formatDay } from "@/lib/format";
import { toWallClock } from "@/lib/time-zone";

/** Formats an instant as "4 Jan" at the selected location, with the year if it is another one. */
export function useDayFormatter() {
  const { i18n } = useTranslation();
  const { location } = useMembership();
  const currentYear = useBusinessDay().slice(0, 4);
  return (instant: string) => {
    const { day } = toWallClock(instant, location.timezone);
    return formatDay(day, i18n.language, day.startsWith(currentYear) ? "short" : "year");
  };
}
