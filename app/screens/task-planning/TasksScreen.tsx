import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LocationHeader } from "@/components/navigation/LocationHeader";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useIsWithoutTasks } from "@/hooks/task-planning/use-templates";
import { useSelectedDay } from "@/hooks/use-selected-day";
import { spacing } from "@/lib/theme";

import { DayPane } from "./DayPane";
import { TemplatesPane } from "./TemplatesPane";

const PANES = ["day", "templates"] as const;

export function TasksScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { day, today, selectDay } = useSelectedDay();
  const isWithoutTasks = useIsWithoutTasks();
  const [pane, setPane] = useState<(typeof PANES)[number]>("day");
  const title = t("navigation.tabs.Tasks");

  const preset = pane === "day" && day > today ? { startDate: day } : undefined;
  const addAction = {
    icon: "plus",
    label: t("tasks.today.addTask"),
    onPress: () => navigation.navigate("TaskEditor", { preset }),
  } as const;

  if (isWithoutTasks) {
    return (
      <Screen scroll header={<LocationHeader title={title} />}>
        <EmptyState
          icon="check-square"
          title={t("taskPlanning.firstTask.title")}
          message={t("taskPlanning.firstTask.message")}
          action={addAction}
        />
      </Screen>
    );
  }

  return (
    <Screen
      padded={false}
      header={
        <LocationHeader title={title} actions={<IconButton {...addAction} variant="brand" />} />
      }
    >
      <View style={styles.panes}>
        <SegmentedControl
          accessibilityLabel={title}
          options={PANES.map((value) => ({ value, label: t(`taskPlanning.panes.${value}`) }))}
          value={pane}
          onChange={setPane}
        />
      </View>
      {pane === "day" ? (
        <DayPane day={day} onDayChange={selectDay} addAction={addAction} />
      ) : (
        <TemplatesPane addAction={addAction} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
