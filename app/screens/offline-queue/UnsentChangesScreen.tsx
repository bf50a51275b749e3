import { useState } from "react";
import { useTranslation } from "react-i18next";

import { UnsentChangeCard } from "@/components/offline-queue/UnsentChangeCard";
import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { useToast } from "@/components/ui/ToastProvider";
import { useOfflineQueue, useQueueState } from "@/hooks/offline-queue/use-offline-queue";
import { useOriginFormatter } from "@/hooks/session/use-origin-formatter";
import { useIsOnline } from "@/hooks/use-connection";

export function UnsentChangesScreen() {
  const { t } = useTranslation();
  const toast = useToast();
  const queue = useOfflineQueue();
  const entries = useQueueState((state) => state.entries);
  const sendingId = useQueueState((state) => state.transfer?.entryId);
  const isOnline = useIsOnline();
  const formatOrigin = useOriginFormatter();
  const [discardId, setDiscardId] = useState<string | null>(null);
  const hasPending = entries.some(({ status }) => status === "pending");

  async function discardEntry() {
    if (discardId && !(await queue.discard(discardId))) toast.info(t("offlineQueue.tooLate"));
  }

  return (
    <Screen
      scroll
      header={<StackHeader title={t("offlineQueue.title")} />}
      footerHint={{ text: t("offlineQueue.hint"), icon: "smartphone" }}
      footer={
        hasPending && (
          <Button
            icon="upload-cloud"
            label={t("offlineQueue.sendNow")}
            disabled={!isOnline}
            loading={sendingId !== undefined}
            onPress={queue.deliverNow}
          />
        )
      }
    >
      {entries.length === 0 && (
        <EmptyState
          icon="check"
          tone="success"
          title={t("offlineQueue.emptyTitle")}
          message={t("offlineQueue.emptyMessage")}
        />
      )}
      {entries.map((entry) => (
        <UnsentChangeCard
          key={entry.id}
          {...queue.describe(entry)}
          entry={entry}
          origin={formatOrigin(entry.locationId, entry.occurredAt)}
          isSending={entry.id === sendingId}
          onRetry={() => void queue.retry(entry.id)}
          onDiscard={() => setDiscardId(entry.id)}
        />
      ))}
      <ConfirmSheet
        destructive
        visible={discardId !== null}
        onClose={() => setDiscardId(null)}
        title={t("offlineQueue.discardTitle")}
        message={t("offlineQueue.discardMessage")}
        confirmLabel={t("common.discard")}
        onConfirm={discardEntry}
      />
    </Screen>
  );
}
