import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { formatShortName, getFirstName } from "@/lib/format";
import type { Question } from "@/lib/questions/types";
import { spacing } from "@/lib/theme";

type InboxQuestionCardProps = {
  question: Question;
  time: string;
  viewerId: string;
  onPress: () => void;
};

export function InboxQuestionCard({ question, time, viewerId, onPress }: InboxQuestionCardProps) {
  const { t } = useTranslation();
  const isOpen = question.status === "escalated";
  const isWithViewer = question.assignedManagerId === viewerId;
  const managerName = getFirstName(question.repliedByName ?? question.assignedManagerName ?? "");
  const assignment = isWithViewer
    ? t("questions.inbox.assignedToYou")
    : t("questions.inbox.assignedTo", { name: managerName });

  return (
    <Card
      chevron
      padding="compact"
      statusBar={isOpen ? "warning" : undefined}
      onPress={onPress}
      style={styles.card}
      contentStyle={styles.content}
    >
      <Avatar name={question.askerName} />
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={3}>
          {question.text}
        </Text>
        <Text variant="metadata" tone="secondary">
          {`${formatShortName(question.askerName)} · ${time}`}
        </Text>
        <View style={styles.badges}>
          {isOpen ? (
            <Badge tone={isWithViewer ? "warning" : "neutral"} icon="send" label={assignment} />
          ) : (
            <Badge
              tone="success"
              icon="check"
              label={t("questions.inbox.repliedBy", { name: managerName })}
            />
          )}
          {question.savedProcedureId ? (
            <Badge tone="accent" icon="book-open" label={t("questions.inbox.savedAsProcedure")} />
          ) : null}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  content: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs / 2 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs, marginTop: spacing.xs },
});
