import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { useToast } from "@/components/ui/ToastProvider";
import { useBusinessDay } from "@/hooks/use-now";
import { canWorkOn, hasRequirements } from "@/lib/tasks/rules";
import type { Task } from "@/lib/tasks/types";

import { useQueueTaskAction } from "./use-task-actions";
import { useTaskViewer } from "./use-task-viewer";

/** Returns the props of a `TaskCard` that opens its task and, with nothing required, completes it. */
export function useTaskCardProps() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const viewer = useTaskViewer();
  const today = useBusinessDay();
  const queueAction = useQueueTaskAction();

  return useCallback(
    (task: Task) => {
      async function completeTask() {
        if (!(await queueAction(task, { kind: "complete" }))) return;
        toast.success(t("tasks.completed", { title: task.title }), {
          action: {
            label: t("common.undo"),
            onPress: () => void queueAction(task, { kind: "undo" }),
          },
        });
      }

      return {
        task,
        viewer,
        onPress: () => navigation.navigate("TaskDetail", { taskId: task.id }),
        onComplete:
          canWorkOn(task, today) && !hasRequirements(task) ? () => void completeTask() : undefined,
      };
    },
    [navigation, queueAction, t, toast, today, viewer],
  );
}
