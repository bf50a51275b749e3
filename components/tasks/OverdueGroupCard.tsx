import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { IconText } from "@/components/ui/IconText";
import { Text } from "@/components/ui/Text";
import { formatDayRange } from "@/lib/format";
import type { Task } from "@/lib/tasks/types";
import { spacing } from "@/lib/theme";

type OverdueGroupCardProps = {
  taskCount: number;
  firstDay: string;
  latestTask: Task;
  onPress: () => void;
};

/** A recurring task that was missed on several days. */
export function OverdueGroupCard(props: OverdueGroupCardProps) {
  const { t, i18n } = useTranslation();
  const { taskCount, firstDay, latestTask, onPress } = props;

  return (
    <Card
      chevron
      tone="danger"
      statusBar="danger"
      padding="compact"
      onPress={onPress}
      contentStyle={styles.content}
    >
      <Text variant="rowTitle" tone="danger">
        {latestTask.title}
      </Text>
      <View style={styles.metadata}>
        <IconText icon="repeat" tone="danger" weight="semibold">
          {t("tasks.earlier.missedCount", { count: taskCount })}
        </IconText>
        <IconText icon="calendar">
          {formatDayRange(firstDay, latestTask.businessDay, i18n.language)}
        </IconText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs },
  metadata: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md },
});
