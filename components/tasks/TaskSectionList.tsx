import { memo, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, StyleSheet } from "react-native";

import { listContentStyle } from "@/components/ui/Screen";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useMembership } from "@/hooks/session/use-membership";
import { useTaskCardProps } from "@/hooks/tasks/use-task-card-props";
import { useNow } from "@/hooks/use-now";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { isAfterMidnight } from "@/lib/business-day";
import { formatTime } from "@/lib/format";
import { groupTasks, type TaskSection } from "@/lib/tasks/sections";
import type { Task } from "@/lib/tasks/types";
import { spacing } from "@/lib/theme";

import { FinishedToggle } from "./FinishedToggle";
import { TaskCard } from "./TaskCard";

type TaskSectionListProps = {
  /** One business day's tasks, in due order. */
  tasks: readonly Task[];
  header?: ReactElement;
  footer?: ReactElement;
  onRefresh: () => unknown;
};

type TaskRowProps = { task: Task; getCardProps: ReturnType<typeof useTaskCardProps> };

/** Memoized, because the list stays mounted under a task's screen and renders on every check. */
const TaskRow = memo(function TaskRow({ task, getCardProps }: TaskRowProps) {
  return <TaskCard {...getCardProps(task)} style={styles.card} />;
});

/** Overdue tasks first, then a group for each due time, then the finished ones, collapsed. */
export function TaskSectionList({ tasks, header, footer, onRefresh }: TaskSectionListProps) {
  const { t } = useTranslation();
  const { location } = useMembership();
  const getCardProps = useTaskCardProps();
  const [isExpanded, setExpanded] = useState(false);
  const sections = groupTasks(tasks, useNow()).map((section) => ({
    ...section,
    key: section.kind === "due" ? section.dueAt : section.kind,
    data: section.kind === "finished" && !isExpanded ? [] : section.tasks,
  }));

  function renderHeader(section: TaskSection) {
    switch (section.kind) {
      case "overdue":
        return (
          <SectionHeader tone="danger" title={t("tasks.status.overdue")} style={styles.header} />
        );
      case "due": {
        const time = formatTime(section.dueAt, location.timezone);
        const isNight = isAfterMidnight(time, location.dayStartHour);
        return (
          <SectionHeader
            title={t("tasks.due", { time })}
            detail={isNight ? t("tasks.afterMidnight") : undefined}
            style={styles.header}
          />
        );
      }
      case "finished":
        return (
          <FinishedToggle
            taskCount={section.tasks.length}
            expanded={isExpanded}
            onChange={setExpanded}
          />
        );
    }
  }

  return (
    <SectionList
      {...usePullToRefresh(onRefresh)}
      sections={sections}
      keyExtractor={(task) => task.id}
      initialNumToRender={30}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={[listContentStyle, styles.content]}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      renderSectionHeader={({ section }) => renderHeader(section)}
      renderItem={({ item }) => <TaskRow task={item} getCardProps={getCardProps} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  header: { paddingTop: spacing.md, paddingBottom: spacing.md },
  card: { marginBottom: spacing.sm },
});
