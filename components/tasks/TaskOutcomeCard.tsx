import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { isDeliveredLate } from "@/lib/offline-queue/late-delivery";
import { formatDelay, formatWorkTime, type TaskViewer } from "@/lib/tasks/labels";
import { getDelaySeconds } from "@/lib/tasks/rules";
import type { Task } from "@/lib/tasks/types";
import { radius, sizes, spacing, type Tone, tones } from "@/lib/theme";

type TaskOutcomeCardProps = { task: Task; viewer: TaskViewer; onUndo?: () => void };
type Outcome = { tone: Tone; title: string; lines: (string | false | null)[] };

function useOutcome(task: Task, viewer: TaskViewer): Outcome {
  const { t, i18n } = useTranslation();
  const { completedAt, receivedAt } = task;
  if (!completedAt) {
    const lines = task.skippedByName
      ? [task.skipReason, t("tasks.detail.skippedBy", { name: task.skippedByName })]
      : [t("tasks.detail.skippedBySchedule")];
    return { tone: "neutral", title: t("tasks.status.skipped"), lines };
  }
  const formatInstant = (instant: string) =>
    formatWorkTime(instant, task, viewer.timeZone, i18n.language);
  const time = formatInstant(completedAt);
  const delaySeconds = getDelaySeconds(task, viewer.now);
  const duration = formatDelay(delaySeconds, t, i18n.language);
  return {
    tone: delaySeconds > 0 ? "warning" : "success",
    title:
      delaySeconds > 0 ? t("tasks.detail.doneLate", { duration }) : t("tasks.detail.doneOnTime"),
    lines: [
      task.completedBy === viewer.membershipId
        ? t("tasks.detail.byYou", { time })
        : t("tasks.detail.byName", { name: task.completedByName, time }),
      task.assigneeKind !== null &&
        task.assigneeKind !== "person" &&
        t("tasks.detail.onBehalfOf", { name: task.assigneeName }),
      receivedAt !== null &&
        isDeliveredLate(completedAt, receivedAt) &&
        t("tasks.detail.receivedAt", { time: formatInstant(receivedAt) }),
      task.hasDelayedChanges && t("tasks.unsent"),
    ],
  };
}

/** Who finished or skipped a task, when, and whether it was on time. */
export function TaskOutcomeCard({ task, viewer, onUndo }: TaskOutcomeCardProps) {
  const { t } = useTranslation();
  const { tone, title, lines } = useOutcome(task, viewer);

  return (
    <Card rings tone={tone} contentStyle={styles.content}>
      <View aria-live="polite" collapsable={false} style={styles.outcome}>
        <View style={[styles.icon, { backgroundColor: tones[tone].icon }]}>
          <Icon name={task.completedAt ? "check" : "skip-forward"} size={24} tone="inverse" />
        </View>
        <View style={styles.texts}>
          <Text variant="heading" tone={tone}>
            {title}
          </Text>
          {lines.filter(Boolean).map((line, index) => (
            <Text key={index} variant="label" weight="regular" tone={tone}>
              {line}
            </Text>
          ))}
        </View>
      </View>
      {onUndo && (
        <Button variant="secondary" size="small" label={t("common.undo")} onPress={onUndo} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.sm,
  },
  outcome: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 150,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  icon: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
  },
  texts: { flex: 1 },
});
