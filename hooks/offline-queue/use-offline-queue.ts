import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useToast } from "@/components/ui/ToastProvider";
import { useMembership } from "@/hooks/session/use-membership";
import { useUserScope } from "@/hooks/session/use-session";
import type { OfflineQueue } from "@/lib/offline-queue/queue";
import type { QueuedWrite, QueueEntry, QueueState } from "@/lib/offline-queue/types";

export function useOfflineQueue(): OfflineQueue {
  return useUserScope().queue;
}

/** Re-renders only when the selected value changes, by a shallow comparison. */
export function useQueueState<Value>(select: (state: QueueState) => Value): Value {
  return useStore(useOfflineQueue().state, useShallow(select));
}

function isEntryOf<Payload>(
  write: QueuedWrite<Payload>,
  entry: QueueEntry,
): entry is QueueEntry<Payload> {
  return entry.kind === write.kind;
}

/** The selected location's unsent entries of one kind, oldest first; of one group if given. */
export function useQueueEntries<Payload>(write: QueuedWrite<Payload>, groupId?: string) {
  const { locationId } = useMembership();
  return useQueueState(({ entries }) =>
    entries
      .filter((entry) => isEntryOf(write, entry))
      .filter((entry) => (groupId ? entry.groupId === groupId : entry.locationId === locationId)),
  );
}

/** From 0 to 1 while the entry is being sent, and null otherwise. */
export function useSendProgress(entryId: string | undefined): number | null {
  return useQueueState(({ transfer }) =>
    transfer && transfer.entryId === entryId ? transfer.progress : null,
  );
}

/**
 * Returns a function that queues a write for the selected location. It resolves to the stored
 * entry, or to null after telling the user that the phone could not store it.
 */
export function useEnqueue<Payload>(write: QueuedWrite<Payload>) {
  const { t } = useTranslation();
  const toast = useToast();
  const queue = useOfflineQueue();
  const { locationId } = useMembership();
  return useCallback(
    (groupId: string, payload: Payload) =>
      queue.enqueue(write, { locationId, groupId, payload }).catch(() => {
        toast.error(t("offlineQueue.storageFailed"));
        return null;
      }),
    [locationId, queue, t, toast, write],
  );
}
