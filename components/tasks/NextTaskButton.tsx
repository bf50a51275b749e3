import { StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { useUnfinishedTasks } from "@/hooks/tasks/use-day-tasks";

/** Leads from a finished task to the user's most urgent one of today, or back to the list. */
export function NextTaskButton({ taskId }: { taskId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nextTask = useUnfinishedTasks().find((task) => task.id !== taskId);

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
      maxLabelLines={1}
      label={t("tasks.detail.next", { title: nextTask.title })}
      onPress={() =>
        navigation.dispatch(StackActions.replace("TaskDetail", { taskId: nextTask.id }))
      }
    />
  );
}
