import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconText } from "@/components/ui/IconText";
import { Text } from "@/components/ui/Text";
import { describeError } from "@/lib/i18n";
import type { QueueEntry } from "@/lib/offline-queue/types";
import { spacing } from "@/lib/theme";

type UnsentChangeCardProps = {
  entry: QueueEntry;
  title: string;
  subtitle: string;
  /** Where and when the change was made. */
  origin: string;
  isSending: boolean;
  onRetry: () => void;
  onDiscard: () => void;
};

export function UnsentChangeCard(props: UnsentChangeCardProps) {
  const { entry, title, subtitle, origin, isSending, onRetry, onDiscard } = props;
  const { t } = useTranslation();
  const isRejected = entry.status === "rejected";
  return (
    <Card statusBar={isRejected ? "danger" : "warning"} contentStyle={styles.content}>
      <View style={styles.heading}>
        <Text variant="rowTitle" style={styles.title}>
          {title}
        </Text>
        <Text variant="metadata" tone="secondary">
          {origin}
        </Text>
      </View>
      {subtitle ? <Text selectable>{subtitle}</Text> : null}
      {isRejected ? (
        <IconText icon="alert-circle" tone="danger">
          {describeError(entry.rejection)}
        </IconText>
      ) : (
        <IconText icon={isSending ? "upload-cloud" : "clock"} tone="warning">
          {t(isSending ? "offlineQueue.sending" : "offlineQueue.waiting")}
        </IconText>
      )}
      <View style={styles.actions}>
        {isRejected && (
          <Button size="small" label={t("common.retry")} onPress={onRetry} style={styles.button} />
        )}
        <Button
          size="small"
          variant="secondary"
          label={t("common.discard")}
          disabled={isSending}
          onPress={onDiscard}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs },
  heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  button: { flexGrow: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, marginTop: spacing.sm },
});
