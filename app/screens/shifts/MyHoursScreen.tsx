import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { DetailHeader } from "@/components/navigation/DetailHeader";
import { QueryBoundary } from "@/components/query/QueryBoundary";
import { DurationCard } from "@/components/shifts/DurationCard";
import { ShiftRow } from "@/components/shifts/ShiftRow";
import { WeekChart } from "@/components/shifts/WeekChart";
import { WeekStepper } from "@/components/shifts/WeekStepper";
import { EmptyState } from "@/components/ui/EmptyState";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Skeleton } from "@/components/ui/Skeleton";
import { useMembership } from "@/hooks/session/use-membership";
import { useOwnWeek } from "@/hooks/shifts/use-shifts";
import { useBusinessDay, useNow } from "@/hooks/use-now";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { getWeekStart } from "@/lib/business-day";
import { formatDuration } from "@/lib/format";
import { TIMER_STEP_MS } from "@/lib/shifts/hours";

export function MyHoursScreen() {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { location } = useMembership();
  const now = useNow(TIMER_STEP_MS);
  const currentWeek = getWeekStart(useBusinessDay());
  const [monday, setMonday] = useState(currentWeek);
  const query = useOwnWeek(monday);
  useRefetchOnFocus(query);

  function describeAwaitingReview(seconds: number) {
    const duration = formatDuration(seconds, i18n.language);
    return seconds > 0 ? t("shifts.myHours.awaitingReview", { duration }) : undefined;
  }

  return (
    <Screen
      scroll
      onRefresh={query.refetch}
      header={<DetailHeader title={t("shifts.myHours.title")} subtitle={location.name} />}
    >
      <WeekStepper value={monday} currentWeek={currentWeek} onChange={setMonday} />
      <QueryBoundary query={query} skeleton={<Skeleton shape="detail" />}>
        {(week) =>
          week.shifts.length === 0 ? (
            <EmptyState
              icon="clock"
              title={t("shifts.myHours.emptyTitle")}
              message={t("shifts.myHours.emptyMessage")}
            />
          ) : (
            <>
              <DurationCard
                label={t("shifts.myHours.total")}
                seconds={week.countedSeconds}
                detail={describeAwaitingReview(week.awaitingReviewSeconds)}
              >
                <WeekChart week={week} />
              </DurationCard>
              <SectionHeader title={t("shifts.myHours.shifts")} />
              <RowGroup>
                {week.shifts.map((shift) => (
                  <ShiftRow
                    key={shift.id}
                    shift={shift}
                    heading="day"
                    now={now}
                    timeZone={location.timezone}
                    onPress={() => navigation.navigate("ShiftDetail", { shiftId: shift.id })}
                  />
                ))}
              </RowGroup>
            </>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
