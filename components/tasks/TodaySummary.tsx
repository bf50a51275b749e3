import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { EmptyState } from "@/components/ui/EmptyState";
import { getProgress } from "@/lib/tasks/rules";
import type { Task } from "@/lib/tasks/types";

import { TaskProgressHeader } from "./TaskProgressHeader";

type TodaySummaryProps = {
  tasks: readonly Task[];
  /** Given to a manager. */
  onAddTask?: () => void;
};

/** The progress of the user's own tasks, or what to expect when there are none. */
export function TodaySummary({ tasks, onAddTask }: TodaySummaryProps) {
  const { t } = useTranslation();
  const { doneCount, totalCount } = getProgress(tasks);

  if (tasks.length === 0) {
    return (
      <EmptyState
        compact
        icon="check-square"
        title={t("tasks.today.emptyTitle")}
        message={t(onAddTask ? "tasks.today.managerEmptyMessage" : "tasks.today.emptyMessage")}
        action={onAddTask && { icon: "plus", label: t("tasks.today.addTask"), onPress: onAddTask }}
      />
    );
  }
  return (
    <>
      <TaskProgressHeader title={t("tasks.today.myTasks")} tasks={tasks} />
      {doneCount > 0 && doneCount === totalCount && (
        <Banner
          tone="success"
          title={t("tasks.today.allDoneTitle")}
          message={t("tasks.today.allDoneMessage")}
        />
      )}
    </>
  );
}
