import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import type { IconName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import type { ActivityItem } from "@/hooks/notifications/use-notifications";
import { formatShortName } from "@/lib/format";
import { spacing, type Tone } from "@/lib/theme";

const KIND_STYLES: Record<ActivityItem["kind"], { icon: IconName; tone: Tone }> = {
  comment: { icon: "message-circle", tone: "accent" },
  mention: { icon: "at-sign", tone: "accent" },
  reply: { icon: "corner-up-left", tone: "accent" },
  taskAssigned: { icon: "check-square", tone: "neutral" },
  taskReopened: { icon: "rotate-ccw", tone: "warning" },
  shiftAutoClosed: { icon: "clock", tone: "warning" },
  shiftChanged: { icon: "edit-2", tone: "neutral" },
  temperatureFailed: { icon: "thermometer", tone: "danger" },
  questionEscalated: { icon: "help-circle", tone: "warning" },
  questionReplied: { icon: "message-square", tone: "success" },
  translationRequested: { icon: "globe", tone: "neutral" },
  translationPublished: { icon: "book-open", tone: "success" },
};

type NotificationRowProps = {
  item: ActivityItem;
  /** The time, and the location for someone who has several. */
  origin: string;
  onPress: () => void;
};

export function NotificationRow({ item, origin, onPress }: NotificationRowProps) {
  const { t } = useTranslation();
  const isUnread = item.readAt === null;
  // A newer server can send a kind that this version does not know.
  const kindStyle = KIND_STYLES[item.kind] ?? KIND_STYLES.taskAssigned;
  const title = t(`notifications.kinds.${item.kind}`, {
    actor: formatShortName(item.actorName),
    subject: item.subject,
    defaultValue: item.subject,
  });
  return (
    <Card
      padding="compact"
      statusBar={isUnread ? "accent" : undefined}
      onPress={onPress}
      style={styles.card}
      contentStyle={styles.content}
    >
      <IconTile {...kindStyle} />
      <View style={styles.texts}>
        <Text weight={isUnread ? "semibold" : "regular"}>{title}</Text>
        {item.body ? (
          <Text variant="metadata" tone="secondary" numberOfLines={2}>
            {item.body}
          </Text>
        ) : null}
        <Text variant="caption" tone="secondary">
          {isUnread && (
            <Text variant="caption" tone="accent" weight="semibold">
              {`${t("notifications.new")} · `}
            </Text>
          )}
          {origin}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  content: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs / 2 },
});
