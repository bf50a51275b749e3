import { onlineManager, type QueryClient } from "@tanstack/react-query";

import type { FilesAdapter } from "@/lib/adapters/types";
import type { ApiClient } from "@/lib/api/client";
import { ApiError, isTransientError } from "@/lib/api/errors";

import { loadEntryStore, type QueueStorage } from "./entry-store";
import type { NewQueueEntry, QueuedWrite, QueueEntry, SendContext } from "./types";

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

type QueueOptions = {
  storage: QueueStorage;
  writes: QueuedWrite[];
  api: ApiClient;
  queryClient: QueryClient;
  files: Pick<FilesAdapter, "delete">;
  onConflict: (message: string) => void;
};

export type OfflineQueue = Awaited<ReturnType<typeof loadOfflineQueue>>;

/** Loads one user's queue and delivers its entries, one at a time, until `stop`. */
export async function loadOfflineQueue(options: QueueOptions) {
  const { writes, api, queryClient, files, onConflict } = options;
  const store = await loadEntryStore(options.storage);
  const { state } = store;
  let isStopped = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function getWrite({ kind }: QueueEntry): QueuedWrite {
    const write = writes.find((candidate) => candidate.kind === kind);
    if (!write) throw new Error(`No queued write is registered for kind "${kind}"`);
    return write;
  }

  async function removeEntry(entry: QueueEntry) {
    await store.remove(entry.id);
    const localFiles = getWrite(entry).listFiles?.(entry.payload) ?? [];
    await Promise.allSettled(localFiles.map((file) => files.delete(file)));
  }

  function setFailureCount(groupId: string, failureCount: number) {
    const { [groupId]: _previous, ...backoffs } = state.getState().backoffs;
    if (failureCount > 0) {
      const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
      backoffs[groupId] = { failureCount, retryAt: Date.now() + delayMs };
    }
    state.setState({ backoffs });
  }

  async function sendEntry(entry: QueueEntry) {
    const write = getWrite(entry);
    const context: SendContext<unknown> = {
      api,
      queryClient,
      savePayload: (payload) => store.update(entry.id, { payload }),
      reportProgress: (progress) => state.setState({ transfer: { entryId: entry.id, progress } }),
    };
    try {
      await write.send(entry, context);
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 409 && write.resolveConflict))
        throw error;
      const message = await write.resolveConflict(entry, error, context);
      if (message) onConflict(message);
    }
  }

  /** Ends with the entry delivered or rejected. Throws if it has to be tried again. */
  async function settleEntry(entry: QueueEntry) {
    try {
      await sendEntry(entry);
    } catch (error) {
      // After a 401 the session ends, and the entry waits for the same user's next sign-in.
      if (isTransientError(error) || (error instanceof ApiError && error.status === 401)) {
        throw error;
      }
      const { code, details } = error instanceof ApiError ? error : new ApiError(0, "unknown");
      if (!isStopped)
        await store.update(entry.id, { status: "rejected", rejection: { code, details } });
      return;
    }
    if (!isStopped) await removeEntry(entry);
  }

  async function attemptDelivery(entry: QueueEntry) {
    state.setState({ transfer: { entryId: entry.id, progress: 0 } });
    try {
      await settleEntry(entry);
      setFailureCount(entry.groupId, 0);
    } catch {
      const failureCount = state.getState().backoffs[entry.groupId]?.failureCount ?? 0;
      setFailureCount(entry.groupId, failureCount + 1);
    }
    state.setState({ transfer: null });
    deliverNext();
  }

  function deliverNext() {
    clearTimeout(retryTimer);
    const { entries, transfer, backoffs } = state.getState();
    if (isStopped || transfer || !onlineManager.isOnline()) return;
    const now = Date.now();
    const pendingEntries = entries.filter(({ status }) => status === "pending");
    const getWaitMs = ({ groupId }: QueueEntry) => (backoffs[groupId]?.retryAt ?? now) - now;
    const dueEntry = pendingEntries.find((entry) => getWaitMs(entry) <= 0);
    if (dueEntry) {
      void attemptDelivery(dueEntry);
    } else if (pendingEntries.length > 0) {
      retryTimer = setTimeout(deliverNext, Math.min(...pendingEntries.map(getWaitMs)));
    }
  }

  /** Skips every backoff, as when the connection returns. */
  function deliverNow() {
    state.setState({ backoffs: {} });
    deliverNext();
  }

  const unsubscribeFromNetwork = onlineManager.subscribe(deliverNow);
  deliverNext();

  return {
    state,
    deliverNow,
    describe: (entry: QueueEntry) => getWrite(entry).describe(entry.payload),

    /** Resolves once the entry is stored, and rejects if it could not be. */
    async enqueue<Payload>(write: QueuedWrite<Payload>, fields: NewQueueEntry<Payload>) {
      const entry = await store.add(write.kind, fields);
      deliverNext();
      return entry as QueueEntry<Payload>;
    },

    async retry(entryId: string) {
      await store.update(entryId, { status: "pending" });
      deliverNow();
    },

    /** Resolves to false if it is too late: the entry is being sent or has been delivered. */
    async discard(entryId: string) {
      const entry = store.findEntry(entryId);
      if (!entry || state.getState().transfer?.entryId === entryId) return false;
      await removeEntry(entry);
      return true;
    },

    discardAll: () => Promise.all(state.getState().entries.map(removeEntry)),

    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
      unsubscribeFromNetwork();
    },
  };
}
