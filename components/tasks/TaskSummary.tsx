import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { Chip } from "@/components/ui/Chip";
import { formatTime } from "@/lib/format";
import { formatDelay, type TaskViewer } from "@/lib/tasks/labels";
import { getDelaySeconds, getTaskStatus } from "@/lib/tasks/rules";
import type { Task } from "@/lib/tasks/types";
import { spacing } from "@/lib/theme";

import { describeAssignee } from "./appearance";

/** When an unfinished task is due, whose it is and how it repeats. */
export function TaskSummary({ task, viewer }: { task: Task; viewer: TaskViewer }) {
  const { t, i18n } = useTranslation();
  const duration = formatDelay(getDelaySeconds(task, viewer.now), t, i18n.language);

  return (
    <View style={styles.chips}>
      <Chip
        icon="clock"
        label={t("tasks.due", { time: formatTime(task.dueAt, viewer.timeZone) })}
      />
      {getTaskStatus(task, viewer.now) === "overdue" && (
        <Badge tone="danger" icon="alert-circle" label={t("tasks.late", { duration })} />
      )}
      <Chip {...describeAssignee(task, viewer.membershipId, t)} />
      {task.recurrenceType !== "none" && (
        <Chip icon="repeat" label={t(`tasks.recurrence.${task.recurrenceType}`)} />
      )}
      {task.checkKind && <Chip icon="shield" label={t(`tasks.checkKind.${task.checkKind}`)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
});
