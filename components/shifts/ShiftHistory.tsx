import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconTile } from "@/components/ui/IconTile";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Text } from "@/components/ui/Text";
import { formatDateTime, formatDay } from "@/lib/format";
import { formatTimeRange } from "@/lib/shifts/hours";
import type { ShiftEvent, ShiftTimes } from "@/lib/shifts/types";
import { spacing } from "@/lib/theme";
import { toWallClock } from "@/lib/time-zone";

const APPEARANCES = {
  added: { icon: "plus", tone: "neutral" },
  corrected: { icon: "edit-3", tone: "neutral" },
  clockedOut: { icon: "log-out", tone: "neutral" },
  voided: { icon: "slash", tone: "danger" },
  approved: { icon: "check", tone: "success" },
} as const;

function HistoryEntry({ event, timeZone }: { event: ShiftEvent; timeZone: string }) {
  const { t, i18n } = useTranslation();
  const { kind, previousClockInAt: clockInAt, previousClockOutAt: clockOutAt } = event;
  const hasNewTimes = kind !== "voided" && kind !== "approved";

  function formatTimes(times: ShiftTimes) {
    const { day } = toWallClock(times.clockInAt, timeZone);
    return `${formatDay(day, i18n.language, "short")}, ${formatTimeRange(times, timeZone)}`;
  }

  const details = [
    formatDateTime(event.createdAt, timeZone, i18n.language),
    hasNewTimes &&
      clockInAt &&
      t("shifts.event.previousTimes", { times: formatTimes({ clockInAt, clockOutAt }) }),
    hasNewTimes && t("shifts.event.newTimes", { times: formatTimes(event) }),
  ];

  return (
    <View accessible style={styles.entry}>
      <IconTile {...APPEARANCES[kind]} />
      <View style={styles.texts}>
        <Text variant="label">{t(`shifts.event.${kind}`, { name: event.editorName })}</Text>
        {details.filter(Boolean).map((detail, index) => (
          <Text key={index} variant="metadata" tone="secondary" tabular>
            {detail}
          </Text>
        ))}
        {event.reason ? <Text>{event.reason}</Text> : null}
      </View>
    </View>
  );
}

export function ShiftHistory({ events, timeZone }: { events: ShiftEvent[]; timeZone: string }) {
  const { t } = useTranslation();
  if (events.length === 0) return null;
  return (
    <>
      <SectionHeader title={t("shifts.detail.history")} />
      <RowGroup>
        {events.map((event) => (
          <HistoryEntry key={event.id} event={event} timeZone={timeZone} />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: "row", gap: spacing.md, padding: spacing.md },
  texts: { flex: 1, gap: 2 },
});
