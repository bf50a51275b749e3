import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { MediaImage } from "@/components/media/MediaImage";
import { Card, type CardTone } from "@/components/ui/Card";
import { Checkbox } from "@/components/ui/Checkbox";
import { Text } from "@/components/ui/Text";
import { getTaskStatus, isFinished } from "@/lib/tasks/rules";
import type { TaskStatus } from "@/lib/tasks/types";
import { radius, sizes, spacing } from "@/lib/theme";

import { TaskMetadata, type TaskMetadataProps } from "./TaskMetadata";

const STATUS_BARS: Record<TaskStatus, CardTone> = {
  open: "brand",
  overdue: "danger",
  done: "success",
  skipped: "neutral",
};

type TaskCardProps = TaskMetadataProps & {
  onPress: () => void;
  /** Puts a check button in place of the chevron. */
  onComplete?: () => void;
  style?: StyleProp<ViewStyle>;
};

export function TaskCard({ onPress, onComplete, style, ...metadataProps }: TaskCardProps) {
  const { t } = useTranslation();
  const { task, viewer } = metadataProps;
  const status = getTaskStatus(task, viewer.now);
  const isOverdue = status === "overdue";

  return (
    <Card
      padding="compact"
      tone={isOverdue ? "danger" : "neutral"}
      statusBar={STATUS_BARS[status]}
      onPress={onPress}
      chevron={!onComplete}
      action={
        onComplete && (
          <Checkbox
            shape="circle"
            checked={false}
            label={t("tasks.completeNamed", { title: task.title })}
            onChange={() => onComplete()}
          />
        )
      }
      style={style}
      contentStyle={styles.content}
    >
      <View style={styles.texts}>
        <Text
          variant="rowTitle"
          tone={isOverdue ? "danger" : isFinished(task) ? "secondary" : "primary"}
        >
          {task.title}
        </Text>
        <TaskMetadata {...metadataProps} />
      </View>
      {task.photo ? (
        <MediaImage photo={task.photo} label={t("tasks.photo")} style={styles.thumbnail} />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  texts: { flex: 1, gap: spacing.xs },
  thumbnail: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radius.tile },
});
