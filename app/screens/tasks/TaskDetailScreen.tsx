import type { StaticScreenProps } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { DetailHeader } from "@/components/navigation/DetailHeader";
import { QueryBoundary } from "@/components/query/QueryBoundary";
import { TaskDetail } from "@/components/tasks/TaskDetail";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { useMarkRecordRead } from "@/hooks/notifications/use-mark-record-read";
import { useTask } from "@/hooks/tasks/use-task";
import { isAccessError } from "@/lib/api/errors";

export function TaskDetailScreen({ route }: StaticScreenProps<{ taskId: string }>) {
  const { t } = useTranslation();
  const query = useTask(route.params.taskId, { poll: true });
  useMarkRecordRead(route.params.taskId);

  if (query.data && !isAccessError(query.error)) {
    return <TaskDetail key={query.data.id} task={query.data} onRefresh={query.refetch} />;
  }
  return (
    <Screen scroll header={<DetailHeader title={t("tasks.detail.title")} />}>
      <QueryBoundary query={query} skeleton={<Skeleton shape="detail" />}>
        {() => null}
      </QueryBoundary>
    </Screen>
  );
}
