import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ProgressBar } from "@/components/ui/ProgressBar";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Text } from "@/components/ui/Text";
import { getProgress } from "@/lib/tasks/rules";
import type { Task } from "@/lib/tasks/types";
import { spacing } from "@/lib/theme";

type TaskProgressHeaderProps = { title: string; tasks: readonly Task[] };

export function TaskProgressHeader({ title, tasks }: TaskProgressHeaderProps) {
  const { t } = useTranslation();
  const progress = getProgress(tasks);
  const label = t("tasks.progress", progress);

  return (
    <SectionHeader
      variant="heading"
      title={title}
      trailing={
        progress.totalCount > 0 && (
          <View style={styles.progress}>
            <Text variant="metadata" tone="secondary">
              {label}
            </Text>
            <ProgressBar
              value={progress.doneCount}
              max={progress.totalCount}
              label={label}
              style={styles.bar}
            />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  progress: {
    flexGrow: 1,
    justifyContent: "flex-end",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  bar: { flexGrow: 1, minWidth: 40, maxWidth: 72 },
});
