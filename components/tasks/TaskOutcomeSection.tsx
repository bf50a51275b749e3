import { useTranslation } from "react-i18next";

import { useToast } from "@/components/ui/ToastProvider";
import { useQueueTaskAction } from "@/hooks/tasks/use-task-actions";
import { useNow } from "@/hooks/use-now";
import type { TaskViewer } from "@/lib/tasks/labels";
import { canUndo } from "@/lib/tasks/rules";
import type { Task } from "@/lib/tasks/types";

import { TaskOutcomeCard } from "./TaskOutcomeCard";

const UNDO_CHECK_INTERVAL_MS = 1000;

/** The outcome of a finished task, with Undo while the server would still accept it. */
export function TaskOutcomeSection({ task, viewer }: { task: Task; viewer: TaskViewer }) {
  const { t } = useTranslation();
  const toast = useToast();
  const queueAction = useQueueTaskAction();
  const isUndoable = canUndo(task, viewer.membershipId, useNow(UNDO_CHECK_INTERVAL_MS));

  async function undoCompletion() {
    if (await queueAction(task, { kind: "undo" })) toast.info(t("tasks.detail.undone"));
  }

  return (
    <TaskOutcomeCard task={task} viewer={viewer} onUndo={isUndoable ? undoCompletion : undefined} />
  );
}
