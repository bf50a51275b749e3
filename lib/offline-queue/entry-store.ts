import { randomUUID } from "expo-crypto";
import { createStore } from "zustand/vanilla";

import { getServerNow } from "@/lib/server-time";
import type { UserStorage } from "@/lib/session/user-storage";

import {
  type NewQueueEntry,
  QUEUE_FORMAT_VERSION,
  type QueueEntry,
  type QueueState,
} from "./types";

/** One key an entry: Android cannot read a large value back. */
const KEY_PREFIX = "queue.";

export type QueueStorage = Pick<UserStorage, "listValues" | "setItem" | "removeItem">;

/** The queue's entries. Each is in storage before it is visible or sent. */
export async function loadEntryStore(storage: QueueStorage) {
  const values = await storage.listValues(KEY_PREFIX);
  const storedEntries = values
    .map((value) => JSON.parse(value) as QueueEntry)
    .sort((first, second) => first.sequence - second.sequence);
  const state = createStore<QueueState>(() => ({
    entries: storedEntries,
    transfer: null,
    backoffs: {},
  }));
  let lastSequence = storedEntries.at(-1)?.sequence ?? 0;
  let lastChange: Promise<unknown> = Promise.resolve();

  /** Applies changes one at a time, so that rapid taps keep their order. */
  function runInOrder<Result>(change: () => Promise<Result>): Promise<Result> {
    const result = lastChange.then(change);
    lastChange = result.catch(() => undefined);
    return result;
  }

  function findEntry(entryId: string) {
    return state.getState().entries.find(({ id }) => id === entryId);
  }

  return {
    state,
    findEntry,

    add(kind: string, fields: NewQueueEntry<unknown>) {
      const entry: QueueEntry = {
        ...fields,
        formatVersion: QUEUE_FORMAT_VERSION,
        id: randomUUID(),
        sequence: ++lastSequence,
        kind,
        occurredAt: new Date(getServerNow()).toISOString(),
        status: "pending",
      };
      return runInOrder(async () => {
        await storage.setItem(KEY_PREFIX + entry.id, JSON.stringify(entry));
        state.setState(({ entries }) => ({ entries: [...entries, entry] }));
        return entry;
      });
    },

    update: (entryId: string, changes: Partial<QueueEntry>) =>
      runInOrder(async () => {
        const current = findEntry(entryId);
        if (!current) return;
        const updated = { ...current, ...changes } as QueueEntry;
        await storage.setItem(KEY_PREFIX + entryId, JSON.stringify(updated));
        state.setState(({ entries }) => ({
          entries: entries.map((entry) => (entry.id === entryId ? updated : entry)),
        }));
      }),

    /** Hides the entry at once, so that it cannot be picked for sending in the meantime. */
    remove(entryId: string) {
      state.setState(({ entries }) => ({ entries: entries.filter(({ id }) => id !== entryId) }));
      return runInOrder(() => storage.removeItem(KEY_PREFIX + entryId));
    },
  };
}
