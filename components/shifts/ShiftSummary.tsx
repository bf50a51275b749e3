import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Text } from "@/components/ui/Text";
import { formatDay, formatDistance, formatTime } from "@/lib/format";
import { formatTimeRange, getWorkedSeconds } from "@/lib/shifts/hours";
import { getShiftLabels } from "@/lib/shifts/labels";
import type { Shift } from "@/lib/shifts/types";
import { spacing } from "@/lib/theme";
import type { Instant } from "@/lib/time-zone";

import { DurationCard } from "./DurationCard";
import { ShiftBadge } from "./ShiftBadge";

/** Says how a clock-out without a stored position came about. */
function describeClockOut(shift: Shift, t: TFunction): string {
  if (shift.clockOutAt === null) return t("shifts.detail.stillOpen");
  if (shift.flags.includes("offSite")) return t("shifts.detail.offSite");
  if (shift.flags.includes("noPosition")) return t("shifts.flag.noPosition");
  const isAutomatic = shift.status === "autoClosed" || shift.flags.includes("memberDeactivated");
  return isAutomatic && !shift.corrected
    ? t("shifts.detail.closedAutomatically")
    : t("shifts.detail.enteredByManager");
}

type ShiftSummaryProps = { shift: Shift; now: Instant; timeZone: string };

export function ShiftSummary({ shift, now, timeZone }: ShiftSummaryProps) {
  const { t, i18n } = useTranslation();
  const labels = getShiftLabels(shift);

  function describePosition(distanceM: number | null, accuracyM: number | null) {
    if (distanceM === null || accuracyM === null) return null;
    return t("shifts.detail.position", {
      distance: formatDistance(distanceM, i18n.language),
      accuracy: formatDistance(accuracyM, i18n.language),
    });
  }

  return (
    <>
      <DurationCard
        label={formatDay(shift.businessDay, i18n.language, "long")}
        seconds={getWorkedSeconds(shift, now)}
        detail={formatTimeRange(shift, timeZone)}
      >
        {labels.length > 0 && (
          <View style={styles.badges}>
            {labels.map((label) => (
              <ShiftBadge key={label} label={label} />
            ))}
          </View>
        )}
      </DurationCard>
      {shift.voided && <Banner tone="danger" message={t("shifts.detail.voidedMessage")} />}
      {shift.flags.length > 0 && (
        <Banner
          tone={shift.needsReview ? "warning" : "neutral"}
          icon="flag"
          title={t(shift.needsReview ? "shifts.detail.needsReview" : "shifts.detail.reviewed")}
          message={shift.flags.map((flag) => t(`shifts.flagDetail.${flag}`)).join(" ")}
        />
      )}
      <RowGroup>
        <ListRow
          icon="log-in"
          title={t("shifts.detail.clockIn")}
          subtitle={
            describePosition(shift.clockInDistanceM, shift.clockInAccuracyM) ??
            t("shifts.detail.enteredByManager")
          }
          value={formatTime(shift.clockInAt, timeZone)}
          emphasizeValue
        />
        <ListRow
          icon="log-out"
          title={t("shifts.detail.clockOut")}
          subtitle={
            describePosition(shift.clockOutDistanceM, shift.clockOutAccuracyM) ??
            describeClockOut(shift, t)
          }
          value={shift.clockOutAt ? formatTime(shift.clockOutAt, timeZone) : undefined}
          emphasizeValue
        />
      </RowGroup>
      {shift.memberNote ? (
        <>
          <SectionHeader title={t("shifts.note.heading")} />
          <Card padding="compact">
            <Text>{shift.memberNote}</Text>
          </Card>
        </>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, marginTop: spacing.xs },
});
