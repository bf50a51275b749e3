import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useMembership } from "@/hooks/session/use-membership";
import { useUnfinishedTasks } from "@/hooks/tasks/use-day-tasks";
import { useNow } from "@/hooks/use-now";
import { formatTime } from "@/lib/format";
import { getTaskStatus } from "@/lib/tasks/rules";

export function UnfinishedTasks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timezone } = useMembership().location;
  const now = useNow();
  const tasks = useUnfinishedTasks();
  if (tasks.length === 0) return null;

  return (
    <>
      <SectionHeader title={t("clock.out.unfinishedTasks")} detail={String(tasks.length)} />
      <RowGroup>
        {tasks.map((task) => {
          const { id, title, dueAt } = task;
          const isOverdue = getTaskStatus(task, now) === "overdue";
          return (
            <ListRow
              key={id}
              icon={isOverdue ? "alert-circle" : "circle"}
              iconTone={isOverdue ? "danger" : "neutral"}
              title={title}
              subtitle={t(isOverdue ? "clock.out.overdue" : "clock.out.due", {
                time: formatTime(dueAt, timezone),
              })}
              onPress={() => navigation.navigate("TaskDetail", { taskId: id })}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
