import { type ComponentProps, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { QueryBoundary } from "@/components/query/QueryBoundary";
import { DayActions } from "@/components/task-planning/DayActions";
import { DayFilterChips } from "@/components/task-planning/DayFilterChips";
import { ClosedDayBanner } from "@/components/tasks/ClosedDayBanner";
import { TaskCard } from "@/components/tasks/TaskCard";
import { TaskProgressHeader } from "@/components/tasks/TaskProgressHeader";
import type { Button } from "@/components/ui/Button";
import { DayStepper } from "@/components/ui/DayStepper";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconText } from "@/components/ui/IconText";
import { listContentStyle } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { useDayTasks } from "@/hooks/tasks/use-day-tasks";
import { useTaskCardProps } from "@/hooks/tasks/use-task-card-props";
import { useMembers } from "@/hooks/team/use-members";
import { useBusinessDay, useNow } from "@/hooks/use-now";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { addDays } from "@/lib/business-day";
import { formatDay } from "@/lib/format";
import {
  EMPTY_DAY_FILTER,
  filterByAssignment,
  filterByStatus,
} from "@/lib/task-planning/day-filter";
import { GENERATED_DAY_COUNT } from "@/lib/tasks/rules";
import { spacing } from "@/lib/theme";

type DayPaneProps = {
  day: string;
  onDayChange: (day: string) => void;
  addAction: ComponentProps<typeof Button>;
};

export function DayPane({ day, onDayChange, addAction }: DayPaneProps) {
  const { t, i18n } = useTranslation();
  const today = useBusinessDay();
  const query = useDayTasks(day);
  const members = useMembers().data ?? [];
  const getCardProps = useTaskCardProps();
  const [filter, setFilter] = useState(EMPTY_DAY_FILTER);
  const dayTasks = query.data?.items ?? [];
  const assigneeTasks = filterByAssignment(dayTasks, filter.assignment, members);
  const tasks = filterByStatus(assigneeTasks, filter.status, useNow());

  const dayContent =
    dayTasks.length === 0 ? (
      <EmptyState
        compact
        icon="calendar"
        title={t("taskPlanning.day.emptyTitle")}
        message={t("taskPlanning.day.emptyMessage")}
        action={day >= today ? addAction : undefined}
      />
    ) : (
      <>
        <DayFilterChips tasks={assigneeTasks} value={filter} onChange={setFilter} />
        <TaskProgressHeader
          title={formatDay(day, i18n.language, "weekday")}
          tasks={assigneeTasks}
        />
        {tasks.length === 0 && (
          <EmptyState
            compact
            icon="filter"
            title={t("taskPlanning.filter.emptyTitle")}
            action={{
              label: t("taskPlanning.filter.clear"),
              variant: "secondary",
              onPress: () => setFilter(EMPTY_DAY_FILTER),
            }}
          />
        )}
      </>
    );

  const header = (
    <View style={styles.header}>
      <DayStepper value={day} today={today} onChange={onDayChange} />
      {day > addDays(today, GENERATED_DAY_COUNT) && (
        <IconText icon="info">{t("taskPlanning.day.beyondHorizon")}</IconText>
      )}
      <QueryBoundary compact query={query} skeleton={<Skeleton shape="cards" />}>
        {({ closedReason }) => (
          <>
            <ClosedDayBanner reason={closedReason} />
            {dayContent}
          </>
        )}
      </QueryBoundary>
    </View>
  );

  return (
    <FlatList
      {...usePullToRefresh(query.refetch)}
      data={tasks}
      keyExtractor={(task) => task.id}
      initialNumToRender={30}
      // The skip sheet is a descendant, and its button must take a tap while the keyboard is open.
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[listContentStyle, styles.content]}
      ListHeaderComponent={header}
      ListFooterComponent={
        query.data && <DayActions day={day} isClosed={query.data.closedReason !== null} />
      }
      ListFooterComponentStyle={styles.footer}
      renderItem={({ item }) => (
        <TaskCard {...getCardProps(item)} schedule="time" onComplete={undefined} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  header: { gap: spacing.md },
  footer: { paddingTop: spacing.sm },
});
