import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { DetailHeader } from "@/components/navigation/DetailHeader";
import { QueryBoundary } from "@/components/query/QueryBoundary";
import { OverdueEmptyState } from "@/components/tasks/OverdueEmptyState";
import { OverdueGroupCard } from "@/components/tasks/OverdueGroupCard";
import { TaskCard } from "@/components/tasks/TaskCard";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { useMembership } from "@/hooks/session/use-membership";
import { useOverdueGroups } from "@/hooks/tasks/use-overdue-tasks";
import { useTaskCardProps } from "@/hooks/tasks/use-task-card-props";

export function EarlierTasksScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { location } = useMembership();
  const query = useOverdueGroups();
  const getCardProps = useTaskCardProps();

  return (
    <Screen
      scroll
      onRefresh={query.refetch}
      header={<DetailHeader title={t("tasks.earlier.screenTitle")} subtitle={location.name} />}
    >
      <QueryBoundary query={query} skeleton={<Skeleton shape="cards" />}>
        {({ items }) => (
          <>
            {items.length === 0 && <OverdueEmptyState />}
            {items.map((group) => {
              const { templateId, title } = group.latestTask;
              return group.taskCount === 1 ? (
                <TaskCard key={templateId} {...getCardProps(group.latestTask)} schedule="day" />
              ) : (
                <OverdueGroupCard
                  key={templateId}
                  {...group}
                  onPress={() => navigation.navigate("MissedTasks", { templateId, title })}
                />
              );
            })}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
