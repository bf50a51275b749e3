import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import type { Schemas } from "@/lib/api/types";
import { formatCompactDuration, formatDay, formatTime } from "@/lib/format";
import { spacing } from "@/lib/theme";

const MARKS = {
  awaitingReview: { tone: "warning", icon: "alert-circle" },
  open: { tone: "success", icon: "clock" },
  voided: { tone: "neutral", icon: "slash" },
  manual: { tone: "neutral", icon: "edit-3" },
  corrected: { tone: "accent", icon: "edit-2" },
} as const;

type ReportShiftCardProps = {
  shift: Schemas["HoursReportShift"];
  showsLocation: boolean;
  onPress: () => void;
};

export function ReportShiftCard({ shift, showsLocation, onPress }: ReportShiftCardProps) {
  const { t, i18n } = useTranslation();
  const { status, clockInAt, clockOutAt, timezone } = shift;
  const marks = [
    ...(status === "counted" ? [] : [status]),
    ...(["manual", "corrected"] as const).filter((flag) => shift[flag]),
  ];

  return (
    <Card
      padding="compact"
      chevron
      statusBar={status === "awaitingReview" ? "warning" : undefined}
      onPress={onPress}
      style={styles.card}
      contentStyle={styles.row}
    >
      <View style={styles.texts}>
        <Text variant="rowTitle">{formatDay(shift.businessDay, i18n.language)}</Text>
        <Text variant="metadata" tone="secondary" tabular>
          {formatTime(clockInAt, timezone)} – {clockOutAt ? formatTime(clockOutAt, timezone) : "…"}
          {showsLocation && ` · ${shift.locationName}`}
        </Text>
        {marks.length > 0 && (
          <View style={styles.marks}>
            {marks.map((mark) => (
              <Badge key={mark} {...MARKS[mark]} label={t(`reports.hours.marks.${mark}`)} />
            ))}
          </View>
        )}
      </View>
      {clockOutAt && (
        <Text
          variant="rowTitle"
          tabular
          tone={status === "counted" ? "primary" : MARKS[status].tone}
          style={status === "voided" && styles.voided}
        >
          {formatCompactDuration(shift.seconds, i18n.language)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  texts: { flex: 1 },
  marks: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs, marginTop: spacing.xs },
  voided: { textDecorationLine: "line-through" },
});
