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
      <Text variant="rowTitle">{title}</Text>
      {subtitle ? <Text selectable>{subtitle}</Text> : null}
      <Text variant="metadata" tone="secondary">
        {origin}
      </Text>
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
          <Button size="small" icon="refresh-cw" label={t("common.retry")} onPress={onRetry} />
        )}
        <Button
          size="small"
          variant="secondary"
          label={t("common.discard")}
          disabled={isSending}
          onPress={onDiscard}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, marginTop: spacing.sm },
});
