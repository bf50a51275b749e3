import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { formatDuration, formatTime, getFirstName } from "@/lib/format";
import { getWorkedSeconds } from "@/lib/shifts/hours";
import type { ShiftTimes } from "@/lib/shifts/types";
import { spacing } from "@/lib/theme";
import { type Instant, toWallClock } from "@/lib/time-zone";

type CardProps = { now: Instant; timeZone: string; isOnline: boolean; onPress: () => void };

function getPartOfDay(time: string) {
  if (time >= "04:00" && time < "12:00") return "morning";
  return time >= "12:00" && time < "18:00" ? "afternoon" : "evening";
}

export function OffShiftCard({
  name,
  now,
  timeZone,
  isOnline,
  onPress,
}: CardProps & { name: string }) {
  const { t, i18n } = useTranslation();
  const greeting = t(`clock.card.${getPartOfDay(toWallClock(now, timeZone).time)}`);
  // Lithuanian would need the name in the vocative case.
  const title = i18n.language === "lt" ? greeting : `${greeting}, ${getFirstName(name)}`;
  return (
    <Card tone="brand" rings contentStyle={styles.column}>
      <View style={styles.texts}>
        <Text variant="overline" tone="inverseSecondary">
          {t("clock.card.offShift")}
        </Text>
        <Text variant="title" tone="inverse">
          {title}
        </Text>
        {!isOnline && (
          <Text variant="metadata" tone="inverseSecondary">
            {t("clock.card.clockInOffline")}
          </Text>
        )}
      </View>
      <Button variant="inverse" icon="log-in" label={t("clock.clockIn")} onPress={onPress} />
    </Card>
  );
}

export function OnShiftCard({
  shift,
  otherLocationName,
  now,
  timeZone,
  isOnline,
  onPress,
}: CardProps & { shift: ShiftTimes; otherLocationName?: string }) {
  const { t, i18n } = useTranslation();
  return (
    <Card tone="success" rings contentStyle={styles.texts}>
      <View style={styles.row}>
        <View accessible style={styles.timer}>
          <Text variant="overline" tone="success">
            {t("clock.card.onShiftSince", { time: formatTime(shift.clockInAt, timeZone) })}
          </Text>
          <Text variant="display" tone="success" tabular>
            {formatDuration(getWorkedSeconds(shift, now), i18n.language)}
          </Text>
        </View>
        <Button
          size="small"
          label={t("clock.clockOut")}
          disabled={!isOnline}
          onPress={onPress}
          style={styles.button}
        />
      </View>
      {otherLocationName ? (
        <Text variant="metadata" tone="success">
          {t("clock.card.atLocation", { location: otherLocationName })}
        </Text>
      ) : null}
      {!isOnline && (
        <Text variant="metadata" tone="success">
          {t("clock.card.clockOutOffline")}
        </Text>
      )}
    </Card>
  );
}

/** A failed load must not look like being off shift. */
export function UnknownShiftCard({
  isRetrying,
  onRetry,
}: {
  isRetrying: boolean;
  onRetry: () => void;
}) {
  const { t } = useTranslation();
  return (
    <Card tone="brand" rings contentStyle={styles.column}>
      <Text variant="heading" tone="inverse">
        {t("clock.card.loadFailed")}
      </Text>
      <Button
        variant="inverse"
        icon="refresh-cw"
        label={t("clock.card.checkAgain")}
        loading={isRetrying}
        onPress={onRetry}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  texts: { gap: spacing.xs },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  // Beside the timer the button keeps its width. Wrapped under it, the button fills the row.
  timer: { flexGrow: 100, flexShrink: 1, gap: 2 },
  button: { flexGrow: 1 },
});
