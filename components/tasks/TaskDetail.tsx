import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TaskCommentsSection } from "@/components/comments/TaskCommentsSection";
import { TaskHandover } from "@/components/comments/TaskHandover";
import { DetailHeader } from "@/components/navigation/DetailHeader";
import { TranslateAction } from "@/components/translation/TranslateAction";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useMembership } from "@/hooks/session/use-membership";
import { useQueueTaskAction } from "@/hooks/tasks/use-task-actions";
import { useTaskCompletion } from "@/hooks/tasks/use-task-completion";
import { useTaskViewer } from "@/hooks/tasks/use-task-viewer";
import { useTranslatedTask } from "@/hooks/tasks/use-translated-task";
import { useBusinessDay } from "@/hooks/use-now";
import { formatDay } from "@/lib/format";
import { playHaptic } from "@/lib/haptics";
import { canWorkOn, isFinished } from "@/lib/tasks/rules";
import type { Task, TaskItem } from "@/lib/tasks/types";
import { spacing } from "@/lib/theme";

import { NextTaskButton } from "./NextTaskButton";
import { ProofSection } from "./ProofSection";
import { RejectedChanges } from "./RejectedChanges";
import { TaskChecklist } from "./TaskChecklist";
import { TaskMenu } from "./TaskMenu";
import { TaskOutcomeSection } from "./TaskOutcomeSection";
import { TaskSummary } from "./TaskSummary";

type TaskDetailProps = { task: Task; onRefresh: () => unknown };

export function TaskDetail({ task: originalTask, onRefresh }: TaskDetailProps) {
  const { t, i18n } = useTranslation();
  const { task, translation } = useTranslatedTask(originalTask);
  const { isManager } = useMembership();
  const viewer = useTaskViewer();
  const queueAction = useQueueTaskAction();
  const {
    completeTask,
    missingText,
    highlightMissing,
    scrollRef,
    contentRef,
    missingItemRef,
    photoSlotRef,
  } = useTaskCompletion(task);
  const editable = canWorkOn(task, useBusinessDay());
  const day = formatDay(task.businessDay, i18n.language, "short");
  const blockedText = editable ? missingText : t("tasks.detail.notStarted", { day });
  const sectionProps = { task, viewer, editable, highlightMissing };

  function checkItem({ id }: TaskItem, checked: boolean) {
    playHaptic("selection");
    void queueAction(task, { kind: "check", itemId: id, checked });
  }

  return (
    <Screen
      scroll
      scrollRef={scrollRef}
      onRefresh={onRefresh}
      header={
        <DetailHeader
          title={t("tasks.detail.title")}
          subtitle={formatDay(task.businessDay, i18n.language, "long")}
          right={isManager && <TaskMenu task={task} />}
        />
      }
      footerHint={
        blockedText && !isFinished(task) ? { icon: "info", text: blockedText } : undefined
      }
      footer={
        isFinished(task) ? (
          <NextTaskButton taskId={task.id} />
        ) : (
          <Button
            icon="check"
            label={t("tasks.detail.complete")}
            accessibilityHint={blockedText ?? undefined}
            disabled={!editable}
            blocked={missingText !== null}
            onPress={completeTask}
          />
        )
      }
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <Text role="heading" variant="title">
          {task.title}
        </Text>
        {isFinished(task) ? (
          <TaskOutcomeSection task={task} viewer={viewer} />
        ) : (
          <TaskSummary task={task} viewer={viewer} />
        )}
        <RejectedChanges taskId={task.id} />
        {task.description ? <Text selectable>{task.description}</Text> : null}
        <TranslateAction translation={translation} style={styles.translate} />
        <TaskHandover taskId={task.id} />
        {task.checklistItems.length > 0 && (
          <TaskChecklist {...sectionProps} missingItemRef={missingItemRef} onCheck={checkItem} />
        )}
        <ProofSection {...sectionProps} slotRef={photoSlotRef} />
        <TaskCommentsSection taskId={task.id} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  // Its touch target is taller than its text.
  translate: { marginVertical: -spacing.md },
});
