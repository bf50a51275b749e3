import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconText } from "@/components/ui/IconText";
import { Text } from "@/components/ui/Text";
import { type BusinessDaySettings, getBusinessDay } from "@/lib/business-day";
import { type Reading, type TemperatureUnit, TREND_LENGTH } from "@/lib/food-safety/readings";
import { formatRelativeDateTime, getFirstName } from "@/lib/format";
import { formatLimits, formatTemperature } from "@/lib/temperature";
import { colors, spacing, tones } from "@/lib/theme";

import { ReadingBadge } from "./ReadingBadge";
import { Sparkline } from "./Sparkline";
import { UnsentNotice } from "./UnsentNotice";

const MAX_QUOTED_NOTE_LENGTH = 120;

type UnitCardProps = {
  unit: TemperatureUnit;
  /** Newest first, queued ones included. */
  readings: readonly Reading[];
  now: number;
  location: BusinessDaySettings;
  onOpen: () => void;
  onLog: () => void;
};

function truncateNote(note: string): string {
  const excerpt = Array.from(note).slice(0, MAX_QUOTED_NOTE_LENGTH).join("");
  return excerpt === note ? note : `${excerpt}…`;
}

export function UnitCard({ unit, readings, now, location, onOpen, onLog }: UnitCardProps) {
  const { t, i18n } = useTranslation();
  const [latest] = readings;
  const isFail = latest?.pass === false;
  const unsentReadings = readings.filter(({ queueEntry }) => queueEntry);
  // A later pass must not hide a fail that no manager knows about.
  const unsentReading = unsentReadings.find(({ pass }) => !pass) ?? unsentReadings[0];
  const isLoggedToday = latest?.businessDay === getBusinessDay(now, location);
  const valueTone = isFail ? "danger" : "primary";
  const origin =
    latest &&
    ` · ${formatRelativeDateTime(latest.loggedAt, now, location.timezone, i18n.language)}, ${getFirstName(latest.loggedByName)}`;

  return (
    <Card
      padding="none"
      statusBar={isFail ? "danger" : undefined}
      style={isFail && styles.failed}
      contentStyle={styles.content}
    >
      {/* Behind the content, because screen readers cannot reach a button inside another. */}
      <Pressable
        role="button"
        aria-label={t("foodSafety.openUnit", { name: unit.name })}
        onPress={() => onOpen()}
        style={({ pressed }) => [StyleSheet.absoluteFill, pressed && styles.pressed]}
      />
      <View style={styles.passive}>
        <View style={styles.row}>
          <Text variant="rowTitle" style={styles.fill}>
            {unit.name}
          </Text>
          {latest && <ReadingBadge reading={latest} />}
        </View>
        <Text variant="metadata" tone="secondary">
          {formatLimits(unit, i18n.language)}
          {origin}
        </Text>
      </View>
      <View style={[styles.row, styles.passThrough]}>
        <View style={[styles.figures, styles.passive]}>
          {latest ? (
            <Text variant="display" tone={valueTone} tabular style={styles.value}>
              {formatTemperature(latest.valueC, i18n.language)}
              <Text variant="heading" tone={valueTone}>
                {"\u00A0°C"}
              </Text>
            </Text>
          ) : (
            <Text tone="secondary" style={styles.value}>
              {t("foodSafety.noReadings")}
            </Text>
          )}
          <View style={styles.fill}>
            <Sparkline readings={readings.slice(0, TREND_LENGTH)} limits={unit} />
          </View>
        </View>
        <Button
          size="small"
          variant={isLoggedToday ? "secondary" : "primary"}
          icon="plus"
          label={t("foodSafety.log.short")}
          accessibilityLabel={t("foodSafety.log.forUnit", { name: unit.name })}
          onPress={onLog}
        />
      </View>
      <View style={[styles.notices, styles.passive]}>
        {unsentReading && <UnsentNotice reading={unsentReading} />}
        {isFail && !latest.queueEntry && (
          <IconText icon="bell" tone="danger">
            {t(latest.note ? "foodSafety.notifiedWithNote" : "foodSafety.notified", {
              note: truncateNote(latest.note),
            })}
          </IconText>
        )}
        {latest && !isLoggedToday && (
          <IconText icon="clock" tone="warning">
            {t("foodSafety.notLoggedToday")}
          </IconText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  failed: { borderColor: tones.danger.border },
  content: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.md },
  pressed: { backgroundColor: colors.pressed },
  passive: { pointerEvents: "none" },
  passThrough: { pointerEvents: "box-none" },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  fill: { flex: 1 },
  figures: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  value: { flexShrink: 1 },
  notices: { gap: spacing.xs },
});
