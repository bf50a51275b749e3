import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { ShiftStatusSection } from "@/components/clock/ShiftStatusSection";
import { LocationAlerts } from "@/components/locations/LocationAlerts";
import { SetupSteps } from "@/components/locations/SetupSteps";
import { LocationHeader } from "@/components/navigation/LocationHeader";
import { QueryBoundary } from "@/components/query/QueryBoundary";
import { ClosedDayBanner } from "@/components/tasks/ClosedDayBanner";
import { EarlierTasksRow } from "@/components/tasks/EarlierTasksRow";
import { TaskSectionList } from "@/components/tasks/TaskSectionList";
import { TodaySummary } from "@/components/tasks/TodaySummary";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { usePrefetchTemperatureUnits } from "@/hooks/food-safety/use-temperatures";
import { useLocationSummary } from "@/hooks/locations/use-locations";
import { useMembership } from "@/hooks/session/use-membership";
import { useDayTasks, usePrefetchTomorrow } from "@/hooks/tasks/use-day-tasks";
import { useOverdueGroups } from "@/hooks/tasks/use-overdue-tasks";
import { usePrefetchThreads } from "@/hooks/tasks/use-prefetch-threads";
import { useResumeProofCapture } from "@/hooks/tasks/use-proof-capture";
import { useBusinessDay } from "@/hooks/use-now";
import { formatDay } from "@/lib/format";
import { getSetupSteps } from "@/lib/location-setup";
import { createLocationFilter } from "@/lib/query/query-client";
import { getProgress } from "@/lib/tasks/rules";
import { spacing } from "@/lib/theme";

const TITLE_CHARACTER_WIDTH = 12;
/** The gutters and the Activity button. */
const RESERVED_HEADER_WIDTH = 88;

/** Abbreviates the weekday where its full name would wrap the title. */
function formatTitle(day: string, language: string, windowWidth: number): string {
  const longText = formatDay(day, language, "long");
  const fits = longText.length * TITLE_CHARACTER_WIDTH <= windowWidth - RESERVED_HEADER_WIDTH;
  return fits ? longText : formatDay(day, language, "medium");
}

export function TodayScreen() {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const membership = useMembership();
  const { locationId, isManager } = membership;
  const { width } = useWindowDimensions();
  const today = useBusinessDay();
  const dayQuery = useDayTasks(today);
  const earlierCount = useOverdueGroups().data?.taskCount ?? 0;
  const tasks = dayQuery.data?.items ?? [];
  const ownTasks = tasks.filter((task) => task.isOwn);
  const teamProgress = getProgress(tasks);
  const summary = useLocationSummary().data;
  const setupSteps = summary && getSetupSteps(summary, membership);

  usePrefetchTomorrow();
  usePrefetchThreads(ownTasks);
  usePrefetchTemperatureUnits();
  useResumeProofCapture();

  const header = (
    <View style={styles.header}>
      <ShiftStatusSection />
      {summary && <LocationAlerts summary={summary} />}
      {setupSteps && <SetupSteps steps={setupSteps} />}
      <QueryBoundary compact query={dayQuery} skeleton={<Skeleton shape="cards" />}>
        {({ closedReason }) => (
          <>
            <ClosedDayBanner reason={closedReason} />
            {(ownTasks.length > 0 || !setupSteps) && (
              <TodaySummary
                tasks={ownTasks}
                onAddTask={isManager ? () => navigation.navigate("TaskEditor", {}) : undefined}
              />
            )}
          </>
        )}
      </QueryBoundary>
    </View>
  );

  const footer = dayQuery.data && (
    <View style={styles.footer}>
      <RowGroup>
        {isManager && teamProgress.totalCount > 0 && (
          <ListRow
            icon="users"
            title={t("tasks.today.teamTasks")}
            value={t("tasks.progress", teamProgress)}
            onPress={() => navigation.navigate("Tabs", { screen: "Tasks" })}
          />
        )}
        {earlierCount > 0 && <EarlierTasksRow taskCount={earlierCount} />}
        <ListRow
          icon="calendar"
          title={t("tasks.coming.title")}
          onPress={() => navigation.navigate("ComingDays")}
        />
      </RowGroup>
    </View>
  );

  return (
    <Screen
      padded={false}
      header={<LocationHeader title={formatTitle(today, i18n.language, width)} />}
    >
      <TaskSectionList
        tasks={ownTasks}
        header={header}
        footer={footer}
        onRefresh={() =>
          queryClient.invalidateQueries({ ...createLocationFilter(locationId), type: "active" })
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  footer: { paddingTop: spacing.sm },
});
