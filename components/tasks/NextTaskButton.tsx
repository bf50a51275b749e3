import { StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { useDayTasks } from "@/hooks/tasks/use-day-tasks";
import { useBusinessDay } from "@/hooks/use-now";
import { findNextTask } from "@/lib/tasks/sections";

/** Leads from a finished task to the user's next one of today, or back to the list. */
export function NextTaskButton({ taskId }: { taskId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ownTasks = useDayTasks(useBusinessDay()).data?.items.filter((task) => task.isOwn) ?? [];
  const nextTask = findNextTask(ownTasks, taskId);

  if (!nextTask) {
    return (
      <Button
        variant="secondary"
        label={t("tasks.detail.backToList")}
        onPress={navigation.goBack}
      />
    );
  }
  return (
    <Button
      variant="secondary"
      trailingIcon="arrow-right"
      label={t("tasks.detail.next", { title: nextTask.title })}
      onPress={() =>
        navigation.dispatch(StackActions.replace("TaskDetail", { taskId: nextTask.id }))
      }
    />
  );
}
