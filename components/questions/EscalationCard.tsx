import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { getFirstName } from "@/lib/format";
import type { Question } from "@/lib/questions/types";
import { spacing } from "@/lib/theme";

export function EscalationCard({ question }: { question: Question }) {
  const { t } = useTranslation();
  const isWithAsker = question.assignedManagerId === question.askerId;
  return (
    <Card tone="warning" contentStyle={styles.content}>
      <Text variant="rowTitle" tone="warning">
        {question.quotationState
          ? t("questions.escalated.didNotHelpTitle")
          : t("questions.escalated.notCoveredTitle")}
      </Text>
      <Text tone="warning">
        {isWithAsker
          ? t("questions.escalated.ownMessage")
          : t("questions.escalated.message", {
              name: getFirstName(question.assignedManagerName ?? ""),
            })}
      </Text>
      {!isWithAsker && (
        <View style={styles.badge}>
          <Badge tone="warning" icon="send" label={t("questions.escalated.badge")} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs },
  badge: { flexDirection: "row", marginTop: spacing.xs },
});
