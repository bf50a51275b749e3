import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { addDays } from "@/lib/business-day";
import { formatDay, formatDuration } from "@/lib/format";
import { sumWorkedSeconds } from "@/lib/shifts/hours";
import type { WeekHours } from "@/lib/shifts/types";
import { colors, radius, spacing } from "@/lib/theme";

const BAR_HEIGHT = 56;
const MIN_SCALE_SECONDS = 8 * 3600;

/** A bar a day, for a brand-colored card. It shows finished shifts, as the totals do. */
export function WeekChart({ week }: { week: WeekHours }) {
  const { i18n } = useTranslation();
  const days = Array.from({ length: 7 }, (_, index) => {
    const day = addDays(week.firstDay, index);
    const shifts = week.shifts.filter(
      (shift) => shift.businessDay === day && shift.clockOutAt && !shift.voided,
    );
    const needsReview = shifts.some((shift) => shift.needsReview);
    return { day, needsReview, seconds: sumWorkedSeconds(shifts, 0) };
  });
  const scaleSeconds = Math.max(MIN_SCALE_SECONDS, ...days.map(({ seconds }) => seconds));

  return (
    <View style={styles.chart}>
      {days.map(({ day, seconds, needsReview }) => (
        <View
          key={day}
          accessible
          role="img"
          aria-label={`${formatDay(day, i18n.language, "weekday")}, ${formatDuration(seconds, i18n.language)}`}
          style={styles.column}
        >
          <View style={styles.track}>
            <View
              style={{
                height: (seconds / scaleSeconds) * BAR_HEIGHT,
                backgroundColor: needsReview ? colors.warningOnBrand : colors.successOnBrand,
              }}
            />
          </View>
          <Text variant="caption" tone="inverseSecondary" align="center">
            {formatDay(day, i18n.language, "weekdayShort")}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", gap: spacing.md, marginTop: spacing.sm },
  column: { flex: 1, gap: spacing.xs },
  track: {
    height: BAR_HEIGHT,
    justifyContent: "flex-end",
    borderRadius: radius.tile,
    backgroundColor: colors.brandPressed,
    overflow: "hidden",
  },
});
