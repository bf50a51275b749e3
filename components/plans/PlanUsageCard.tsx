import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { isAtStaffLimit, type PlanUsage } from "@/lib/plans";
import { spacing } from "@/lib/theme";

export function PlanUsageCard({ usage }: { usage: PlanUsage }) {
  const { t } = useTranslation();
  const isFull = isAtStaffLimit(usage);
  return (
    <Card contentStyle={styles.content}>
      <View style={styles.row}>
        <Text variant="heading">{t(`plans.names.${usage.plan}`)}</Text>
        {isFull && <Badge label={t("plans.limitTitle")} tone="warning" icon="alert-triangle" />}
      </View>
      <View style={styles.row}>
        <Text tone="secondary">{t("plans.people")}</Text>
        <Text weight="semibold" tabular>
          {t("plans.usage", { used: usage.activePeopleCount, limit: usage.staffLimit })}
        </Text>
      </View>
      <ProgressBar
        label={t("plans.people")}
        value={Math.min(usage.activePeopleCount, usage.staffLimit)}
        max={usage.staffLimit}
        tone={isFull ? "warning" : "accent"}
      />
      <Text variant="metadata" tone="secondary">
        {t("plans.countingRule")}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
});
