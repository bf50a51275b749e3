import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { StatCard } from "@/components/ui/StatCard";
import { useMembership } from "@/hooks/session/use-membership";
import { useNow } from "@/hooks/use-now";
import { formatCompactDuration } from "@/lib/format";
import { sumWorkedSeconds, TIMER_STEP_MS } from "@/lib/shifts/hours";
import type { Attendance, Shift } from "@/lib/shifts/types";

import { ReviewSummaryCard } from "./ReviewSummaryCard";
import { ShiftRow } from "./ShiftRow";

export function AttendanceLists({ attendance, today }: { attendance: Attendance; today: string }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { location } = useMembership();
  const now = useNow(TIMER_STEP_MS);
  const { businessDay, openShifts, finishedShifts, reviewCount, latestReviewShift } = attendance;
  const isToday = businessDay === today;
  const validShifts = finishedShifts.filter((shift) => !shift.voided);
  // As in the hours report, a forgotten clock-out must not inflate the figure.
  const workedShifts = [...openShifts, ...validShifts].filter(
    (shift) => shift.businessDay === businessDay && !shift.needsReview,
  );

  function renderRow(shift: Shift) {
    return (
      <ShiftRow
        key={shift.id}
        shift={shift}
        heading="member"
        now={now}
        timeZone={location.timezone}
        onPress={() => navigation.navigate("ShiftDetail", { shiftId: shift.id })}
      />
    );
  }

  return (
    <>
      <StatCard
        stats={[
          { label: t("shifts.attendance.onShift"), value: openShifts.length },
          { label: t("shifts.attendance.finished"), value: validShifts.length },
          {
            label: t(isToday ? "shifts.attendance.workedToday" : "shifts.attendance.worked"),
            value: formatCompactDuration(sumWorkedSeconds(workedShifts, now), i18n.language),
          },
        ]}
      />
      {latestReviewShift && (
        <ReviewSummaryCard
          reviewCount={reviewCount}
          latestShift={latestReviewShift}
          today={today}
          onPress={() => navigation.navigate("ShiftReview")}
        />
      )}
      {openShifts.length > 0 && (
        <>
          <SectionHeader title={t("shifts.attendance.onShiftNow")} />
          <RowGroup>{openShifts.map(renderRow)}</RowGroup>
        </>
      )}
      {finishedShifts.length > 0 && (
        <>
          <SectionHeader
            title={t(isToday ? "shifts.attendance.finishedToday" : "shifts.attendance.finished")}
            action={{
              label: t("shifts.attendance.hoursReport"),
              onPress: () => navigation.navigate("Reports"),
            }}
          />
          <RowGroup>{finishedShifts.map(renderRow)}</RowGroup>
        </>
      )}
      {openShifts.length + finishedShifts.length === 0 && (
        <EmptyState
          compact
          icon="clock"
          title={t(`shifts.attendance.${isToday ? "emptyToday" : "emptyDay"}Title`)}
          message={t(`shifts.attendance.${isToday ? "emptyToday" : "emptyDay"}Message`)}
        />
      )}
    </>
  );
}
