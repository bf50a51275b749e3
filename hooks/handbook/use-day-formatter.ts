import { useTranslation } from "react-i18next";

import { useMembership } from "@/hooks/session/use-membership";
import { useBusinessDay } from "@/hooks/use-now";
import { formatDayWithOptionalYear } from "@/lib/format";
import { toWallClock } from "@/lib/time-zone";

/** Formats an instant as "4 Jan" at the selected location, with the year if it is another one. */
export function useDayFormatter() {
  const { i18n } = useTranslation();
  const { location } = useMembership();
  const today = useBusinessDay();
  return (instant: string) => {
    const { day } = toWallClock(instant, location.timezone);
    return formatDayWithOptionalYear(day, today, i18n.language, "short");
  };
}
