import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ShiftBadge } from "@/components/shifts/ShiftBadge";
import { Card } from "@/components/ui/Card";
import { IconText } from "@/components/ui/IconText";
import { Text } from "@/components/ui/Text";
import type { Schemas } from "@/lib/api/types";
import { formatCompactDuration, formatDay } from "@/lib/format";
import { formatTimeRange } from "@/lib/shifts/hours";
import { spacing } from "@/lib/theme";

const STATUS_LABELS = { awaitingReview: "needsReview", open: "open", voided: "voided" } as const;

type ReportShiftCardProps = {
  shift: Schemas["HoursReportShift"];
  showsLocation: boolean;
  onPress: () => void;
};

export function ReportShiftCard({ shift, showsLocation, onPress }: ReportShiftCardProps) {
  const { i18n } = useTranslation();
  const { status, clockOutAt, timezone } = shift;
  const marks = [
    ...(status === "counted" ? [] : [STATUS_LABELS[status]]),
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
          {formatTimeRange(shift, timezone)}
        </Text>
        {showsLocation && <IconText icon="map-pin">{shift.locationName}</IconText>}
        {marks.length > 0 && (
          <View style={styles.marks}>
            {marks.map((mark) => (
              <ShiftBadge key={mark} label={mark} />
            ))}
          </View>
        )}
      </View>
      {clockOutAt && (
        <Text
          variant="rowTitle"
          tabular
          tone={status === "counted" ? "primary" : "secondary"}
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
