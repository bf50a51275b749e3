import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { DetailHeader } from "@/components/navigation/DetailHeader";
import { PagedList } from "@/components/query/PagedList";
import { QueryBoundary } from "@/components/query/QueryBoundary";
import { OverdueEmptyState } from "@/components/tasks/OverdueEmptyState";
import { TaskCard } from "@/components/tasks/TaskCard";
import { Button } from "@/components/ui/Button";
import { ReasonSheet } from "@/components/ui/ReasonSheet";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { useToast } from "@/components/ui/ToastProvider";
import { useMembership } from "@/hooks/session/use-membership";
import { useMissedTasks } from "@/hooks/tasks/use-overdue-tasks";
import { useTaskCardProps } from "@/hooks/tasks/use-task-card-props";
import { useSkipMissedTasks } from "@/hooks/tasks/use-task-supervision";
import { spacing } from "@/lib/theme";

type MissedTasksScreenProps = StaticScreenProps<{ templateId: string; title: string }>;

export function MissedTasksScreen({ route }: MissedTasksScreenProps) {
  const { templateId, title } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { isManager } = useMembership();
  const query = useMissedTasks(templateId);
  const skipAll = useSkipMissedTasks(templateId);
  const getCardProps = useTaskCardProps();
  const [isSkipVisible, setSkipVisible] = useState(false);

  return (
    <Screen
      padded={false}
      header={<DetailHeader title={title} subtitle={t("tasks.earlier.title")} />}
      footer={
        isManager &&
        Boolean(query.data?.length) && (
          <Button
            variant="secondary"
            icon="skip-forward"
            label={t("tasks.earlier.skipAll")}
            onPress={() => setSkipVisible(true)}
          />
        )
      }
    >
      <QueryBoundary query={query} skeleton={<Skeleton padded shape="cards" />}>
        {(tasks) =>
          tasks.length === 0 ? (
            <OverdueEmptyState />
          ) : (
            <PagedList
              query={query}
              data={tasks}
              keyExtractor={(task) => task.id}
              renderItem={({ item }) => (
                <TaskCard {...getCardProps(item)} schedule="day" style={styles.card} />
              )}
            />
          )
        }
      </QueryBoundary>
      <ReasonSheet
        visible={isSkipVisible}
        onClose={() => setSkipVisible(false)}
        title={t("tasks.earlier.skipAllTitle")}
        message={t("tasks.earlier.skipAllMessage")}
        confirmLabel={t("tasks.skip.label")}
        onConfirm={skipAll.mutateAsync}
        onDone={() => {
          toast.success(t("tasks.earlier.skippedAll"));
          navigation.goBack();
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.sm } });
