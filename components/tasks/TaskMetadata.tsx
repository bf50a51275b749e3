import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconText } from "@/components/ui/IconText";
import { formatDay, formatTime } from "@/lib/format";
import { formatDelay, formatSignOff, type TaskViewer } from "@/lib/tasks/labels";
import { countCheckedItems, getDelaySeconds, getTaskStatus, isFinished } from "@/lib/tasks/rules";
import type { Task } from "@/lib/tasks/types";
import { spacing } from "@/lib/theme";

import { describeAssignee, TASK_STATUS_APPEARANCE } from "./appearance";

export type TaskMetadataProps = {
  task: Task;
  viewer: TaskViewer;
  /** What the list around the card does not say already. An overdue task always has its time. */
  schedule?: "none" | "time" | "day";
};

function useStatusText({ task, viewer, schedule = "none" }: TaskMetadataProps) {
  const { t, i18n } = useTranslation();
  const delaySeconds = getDelaySeconds(task, viewer.now);
  const delay = t("tasks.late", { duration: formatDelay(delaySeconds, t, i18n.language) });
  const dueTime = formatTime(task.dueAt, viewer.timeZone);
  const dueDay = `${formatDay(task.businessDay, i18n.language)} · ${dueTime}`;
  switch (getTaskStatus(task, viewer.now)) {
    case "open":
      return { none: undefined, time: dueTime, day: dueDay }[schedule];
    case "overdue":
      return `${schedule === "day" ? dueDay : dueTime} · ${delay}`;
    case "skipped":
      return t("tasks.status.skipped");
    case "done": {
      const signOff = { by: task.completedBy, name: task.completedByName, at: task.completedAt };
      const parts = [
        t("tasks.status.done"),
        formatSignOff(signOff, task, viewer, t, i18n.language),
      ];
      return [...parts, ...(delaySeconds > 0 ? [delay] : [])].join(" · ");
    }
  }
}

export function TaskMetadata(props: TaskMetadataProps) {
  const { t } = useTranslation();
  const { task, viewer } = props;
  const statusText = useStatusText(props);
  const status = getTaskStatus(task, viewer.now);
  const { icon, tone } = TASK_STATUS_APPEARANCE[status];
  const assignee = describeAssignee(task, viewer.membershipId, t);
  const total = task.checklistItems.length;
  const isUnfinished = !isFinished(task);
  const needsPhoto = isUnfinished && task.photoRequired && !task.photo;
  // "You" is redundant in one's own list, unless the row were otherwise empty.
  const isAssigneeShown =
    task.assigneeId !== viewer.membershipId || !(statusText || total > 0 || needsPhoto);

  return (
    <View style={styles.row}>
      {statusText ? (
        <IconText
          icon={icon}
          tone={tone === "neutral" ? "secondary" : tone}
          weight={status === "overdue" ? "semibold" : undefined}
        >
          {statusText}
        </IconText>
      ) : null}
      {isUnfinished && total > 0 && (
        <IconText icon="check-square">
          {t("tasks.fraction", { part: countCheckedItems(task), total })}
        </IconText>
      )}
      {needsPhoto && <IconText icon="camera">{t("tasks.photo")}</IconText>}
      {isUnfinished && isAssigneeShown && (
        <IconText icon={assignee.icon}>{assignee.label}</IconText>
      )}
      {task.unreadCommentCount > 0 ? (
        <IconText icon="message-circle" tone="accent" weight="semibold">
          {t("tasks.newComments", { count: task.unreadCommentCount })}
        </IconText>
      ) : (
        task.commentCount > 0 && (
          <IconText icon="message-circle">
            {t("tasks.commentCount", { count: task.commentCount })}
          </IconText>
        )
      )}
      {task.hasDelayedChanges && (
        <IconText icon="upload-cloud" tone="warning">
          {t("tasks.unsent")}
        </IconText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md, rowGap: 2 },
});
