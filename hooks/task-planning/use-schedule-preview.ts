import { useTranslation } from "react-i18next";

import { useMembership } from "@/hooks/session/use-membership";
import { useBusinessDay, useNow } from "@/hooks/use-now";
import { addDays } from "@/lib/business-day";
import { describeNextDays } from "@/lib/task-planning/labels";
import { hasDueTimePassed, listNextDays } from "@/lib/task-planning/schedule";
import type { Schedule } from "@/lib/task-planning/types";

const PREVIEW_DAY_COUNT = 3;

/** What saving `schedule` would do. An edit leaves today's task alone once that is due. */
export function useSchedulePreview(schedule: Schedule, savedSchedule?: Schedule) {
  const { t, i18n } = useTranslation();
  const { location } = useMembership();
  const now = useNow();
  const today = useBusinessDay();
  const isTodayFixed = savedSchedule ? hasDueTimePassed(savedSchedule, now, location) : false;
  const days = listNextDays(schedule, isTodayFixed ? addDays(today, 1) : today, PREVIEW_DAY_COUNT);

  return {
    nextDaysText: days.length > 0 ? describeNextDays(days, today, t, i18n.language) : undefined,
    isOverdueOnSave: !isTodayFixed && hasDueTimePassed(schedule, now, location),
  };
}
