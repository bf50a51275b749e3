import type { TFunction } from "i18next";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PhotoGrid } from "@/components/media/PhotoGrid";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import type { TimelineEvent } from "@/lib/comments/types";
import { formatRelativeDateTime, formatTime, getFirstName } from "@/lib/format";
import { isDeliveredLate } from "@/lib/offline-queue/late-delivery";
import { spacing } from "@/lib/theme";

import { AVATAR_WIDTH } from "./appearance";
import type { RowContext } from "./CommentRow";

const EVENT_ICONS: Record<TimelineEvent["kind"], IconName> = {
  checked: "check-square",
  unchecked: "square",
  photoAdded: "camera",
  photoKept: "camera",
  completed: "check-circle",
  undone: "rotate-ccw",
  reopened: "rotate-ccw",
  skipped: "skip-forward",
};

function describeEvent(t: TFunction, { kind, actorName, text }: TimelineEvent): string {
  const values = { name: getFirstName(actorName ?? ""), text };
  if (kind === "completed" && text) return t("comments.events.completedOnBehalf", values);
  if (kind !== "reopened" && kind !== "skipped") return t(`comments.events.${kind}`, values);
  if (actorName === null) return t(`comments.events.${kind}BySchedule`);
  const event = t(`comments.events.${kind}`, values);
  return text ? t("comments.events.withReason", { event, reason: text }) : event;
}

type EventRowProps = { event: TimelineEvent; context: RowContext };

export const EventRow = memo(function EventRow({ event, context }: EventRowProps) {
  const { t, i18n } = useTranslation();
  const { kind, occurredAt, receivedAt, photoPath } = event;
  const parts = [
    describeEvent(t, event),
    formatRelativeDateTime(occurredAt, receivedAt, context.timeZone, i18n.language),
  ];
  if (isDeliveredLate(occurredAt, receivedAt)) {
    parts.push(t("comments.events.received", { time: formatTime(receivedAt, context.timeZone) }));
  }
  const tone = kind === "completed" ? "success" : "secondary";

  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon name={EVENT_ICONS[kind]} size={14} tone={tone} />
      </View>
      <View style={styles.content}>
        <Text variant="caption" tone={tone}>
          {parts.join("\u00A0·\u00A0")}
        </Text>
        <PhotoGrid compact photos={photoPath ? [photoPath] : []} onOpen={context.openPhotos} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  icon: { width: AVATAR_WIDTH, alignItems: "center", paddingTop: 1 },
  content: { flex: 1 },
});
