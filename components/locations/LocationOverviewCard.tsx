import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Icon, type IconName } from "@/components/ui/Icon";
import { IconText } from "@/components/ui/IconText";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import type { Schemas } from "@/lib/api/types";
import { formatDay, formatNameList, getFirstName } from "@/lib/format";
import { colors, spacing, type Tone } from "@/lib/theme";

export type LocationOverview = Schemas["LocationOverview"];

/** Most urgent first: the first one present colors the card. */
const ALERTS = [
  { field: "temperatureFailCount", tone: "danger", icon: "thermometer" },
  { field: "overdueTaskCount", tone: "danger", icon: "alert-circle" },
  { field: "reviewShiftCount", tone: "warning", icon: "flag" },
  { field: "openQuestionCount", tone: "warning", icon: "help-circle" },
] as const satisfies { field: keyof LocationOverview; tone: Tone; icon: IconName }[];

type LocationOverviewCardProps = {
  overview: LocationOverview;
  isCurrent: boolean;
  onPress: () => void;
};

export function LocationOverviewCard({ overview, isCurrent, onPress }: LocationOverviewCardProps) {
  const { t, i18n } = useTranslation();
  const { onShiftNames, doneTaskCount, taskCount } = overview;
  const alerts = ALERTS.filter(({ field }) => overview[field] > 0);
  const day = formatDay(overview.businessDay, i18n.language);
  const taskText = t("locations.overview.tasksDone", { done: doneTaskCount, count: taskCount });

  return (
    <Card statusBar={alerts[0]?.tone ?? "success"} onPress={onPress} contentStyle={styles.content}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="heading">{overview.name}</Text>
          <Text variant="metadata" tone="secondary">
            {isCurrent ? `${day} · ${t("locations.overview.current")}` : day}
          </Text>
        </View>
        <Icon name="chevron-right" size={18} color={colors.control} />
      </View>
      <IconText icon="users" tone="neutral">
        {onShiftNames.length === 0
          ? t("locations.overview.nobodyOnShift")
          : t("locations.overview.onShift", {
              names: formatNameList(onShiftNames.map(getFirstName), i18n.language, 4),
            })}
      </IconText>
      <IconText icon="check-square" tone="neutral">
        {taskCount === 0 ? t("locations.overview.noTasks") : taskText}
      </IconText>
      {taskCount > 0 && <ProgressBar label={taskText} value={doneTaskCount} max={taskCount} />}
      <View style={styles.badges}>
        {alerts.map(({ field, tone, icon }) => (
          <Badge
            key={field}
            tone={tone}
            icon={icon}
            label={t(`locations.overview.${field}`, { count: overview[field] })}
          />
        ))}
        {alerts.length === 0 && (
          <Badge tone="success" icon="check" label={t("locations.overview.allClear")} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  titles: { flex: 1 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, marginTop: spacing.xs },
});
