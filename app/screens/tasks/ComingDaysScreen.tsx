import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DetailHeader } from "@/components/navigation/DetailHeader";
import { QueryBoundary } from "@/components/query/QueryBoundary";
import { ClosedDayBanner } from "@/components/tasks/ClosedDayBanner";
import { DayStrip } from "@/components/tasks/DayStrip";
import { TaskSectionList } from "@/components/tasks/TaskSectionList";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { useDayTasks } from "@/hooks/tasks/use-day-tasks";
import { useBusinessDay } from "@/hooks/use-now";
import { addDays } from "@/lib/business-day";
import { formatDay } from "@/lib/format";
import { GENERATED_DAY_COUNT } from "@/lib/tasks/rules";
import { spacing } from "@/lib/theme";

export function ComingDaysScreen() {
  const { t, i18n } = useTranslation();
  const today = useBusinessDay();
  const [day, setDay] = useState(() => addDays(today, 1));
  const query = useDayTasks(day);
  const tasks = query.data?.items.filter((task) => task.isOwn) ?? [];
  const days = Array.from({ length: GENERATED_DAY_COUNT }, (_, index) => addDays(today, index + 1));

  const header = (
    <View style={styles.header}>
      <DayStrip days={days} value={day} onChange={setDay} />
      <QueryBoundary compact query={query} skeleton={<Skeleton shape="cards" />}>
        {({ closedReason }) => (
          <>
            <ClosedDayBanner reason={closedReason} />
            {tasks.length === 0 && (
              <EmptyState
                compact
                icon="calendar"
                title={t("tasks.coming.emptyTitle")}
                message={t("tasks.coming.emptyMessage")}
              />
            )}
          </>
        )}
      </QueryBoundary>
    </View>
  );

  return (
    <Screen
      padded={false}
      header={
        <DetailHeader
          title={t("tasks.coming.title")}
          subtitle={formatDay(day, i18n.language, "long")}
        />
      }
    >
      <TaskSectionList tasks={tasks} header={header} onRefresh={query.refetch} />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
