import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { describeAssignee } from "@/components/tasks/appearance";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { IconText } from "@/components/ui/IconText";
import { Text } from "@/components/ui/Text";
import { useMembership } from "@/hooks/session/use-membership";
import { describeSchedule } from "@/lib/task-planning/labels";
import type { TaskTemplate } from "@/lib/task-planning/types";
import { spacing } from "@/lib/theme";

type TemplateCardProps = {
  template: TaskTemplate;
  today: string;
  onPress: () => void;
  onMenuPress: () => void;
};

export function TemplateCard({ template, today, onPress, onMenuPress }: TemplateCardProps) {
  const { t, i18n } = useTranslation();
  const { title, active, archived, checkKind } = template;
  const assignee = describeAssignee(template, useMembership().id, t);
  const isRunning = active && !archived;

  return (
    <Card
      padding="compact"
      statusBar={isRunning ? (template.hasAssignees ? "brand" : "warning") : "neutral"}
      onPress={onPress}
      contentStyle={styles.content}
      action={
        <IconButton
          variant="plain"
          icon="more-vertical"
          label={t("taskPlanning.templates.menu", { title })}
          onPress={onMenuPress}
        />
      }
    >
      <Text variant="rowTitle" tone={isRunning ? "primary" : "secondary"}>
        {title}
      </Text>
      <View style={styles.metadata}>
        {!active && <Badge icon="pause" label={t("taskPlanning.templates.paused")} />}
        <IconText icon={template.recurrence.type === "none" ? "calendar" : "repeat"}>
          {describeSchedule(template, today, t, i18n.language)}
        </IconText>
        <IconText icon={assignee.icon}>{assignee.label}</IconText>
        {template.checklistId && (
          <IconText icon="check-square">{t("tasks.detail.checklist")}</IconText>
        )}
        {template.photoRequired && <IconText icon="camera">{t("tasks.photo")}</IconText>}
        {checkKind && <IconText icon="shield">{t(`tasks.checkKind.${checkKind}`)}</IconText>}
      </View>
      {isRunning && !template.hasAssignees && (
        <IconText icon="alert-triangle" tone="warning" weight="semibold">
          {t("taskPlanning.templates.noAssignees")}
        </IconText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs },
  metadata: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
    rowGap: 2,
  },
});
