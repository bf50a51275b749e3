import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { IconText } from "@/components/ui/IconText";
import { Text } from "@/components/ui/Text";
import type { Reading } from "@/lib/food-safety/readings";
import { formatShortName, formatTime } from "@/lib/format";
import { formatCelsius, formatLimits, type TemperatureLimits } from "@/lib/temperature";
import { spacing } from "@/lib/theme";

import { ReadingBadge } from "./ReadingBadge";
import { ReceiptNotice } from "./ReceiptNotice";
import { UnsentNotice } from "./UnsentNotice";

type ReadingCardProps = {
  reading: Reading;
  /** The unit's current limits. The reading's own are shown if they differ. */
  limits: TemperatureLimits;
  timeZone: string;
  onMarkMistake?: () => void;
};

export function ReadingCard({ reading, limits, timeZone, onMarkMistake }: ReadingCardProps) {
  const { t, i18n } = useTranslation();
  const { mistake, loggedAt, receivedAt } = reading;
  const isFail = !reading.pass && !mistake;
  const value = formatCelsius(reading.valueC, i18n.language);
  const time = formatTime(loggedAt, timeZone);
  const hasOtherLimits = reading.minC !== limits.minC || reading.maxC !== limits.maxC;
  const canMarkMistake = onMarkMistake && !mistake && !reading.queueEntry;

  return (
    <Card
      padding="compact"
      statusBar={isFail ? "danger" : undefined}
      contentStyle={styles.content}
      action={
        canMarkMistake && (
          <IconButton
            variant="plain"
            icon="flag"
            label={t("foodSafety.mistake.markReading", { value, time })}
            onPress={onMarkMistake}
          />
        )
      }
    >
      <View style={styles.row}>
        <View style={styles.titles}>
          <Text
            variant="rowTitle"
            tabular
            tone={isFail ? "danger" : "primary"}
            style={mistake && styles.mistaken}
          >
            {value}
          </Text>
          <Text variant="metadata" tone="secondary">
            {time} · {formatShortName(reading.loggedByName)}
          </Text>
        </View>
        <ReadingBadge reading={reading} />
      </View>
      {reading.note ? <Text>{reading.note}</Text> : null}
      {hasOtherLimits && (
        <IconText icon="sliders">
          {t("foodSafety.limitsThen", { limits: formatLimits(reading, i18n.language) })}
        </IconText>
      )}
      {mistake && (
        <IconText icon="flag">
          {mistake.markedByName}: {mistake.reason}
        </IconText>
      )}
      <ReceiptNotice occurredAt={loggedAt} receivedAt={receivedAt} timeZone={timeZone} />
      <UnsentNotice reading={reading} />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  titles: { flex: 1 },
  mistaken: { textDecorationLine: "line-through" },
});
