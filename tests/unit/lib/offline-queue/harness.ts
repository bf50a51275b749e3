import { onlineManager, QueryClient } from "@tanstack/react-query";

import type { LocalFile } from "@/lib/adapters/types";
import type { ApiClient } from "@/lib/api/client";
import { loadOfflineQueue, type OfflineQueue } from "@/lib/offline-queue/queue";
import type { QueuedWrite } from "@/lib/offline-queue/types";

export type Note = { text: string; file?: LocalFile };

/** A phone with one kind of queued write. `launch` again simulates a restart. */
export function createQueuePhone(overrides: Partial<QueuedWrite<Note>>) {
  const storedValues = new Map<string, string>();
  const storage = {
    listValues: async () => [...storedValues.values()].reverse(),
    setItem: jest.fn(async (key: string, value: string) => void storedValues.set(key, value)),
    removeItem: async (key: string) => void storedValues.delete(key),
  };
  const write: QueuedWrite<Note> = {
    kind: "note",
    send: async () => {},
    describe: ({ text }) => ({ title: text, subtitle: "" }),
    listFiles: ({ file }) => (file ? [file] : []),
    ...overrides,
  };
  const phone = {
    storage,
    storedValues,
    deleteFile: jest.fn(async () => {}),
    onConflict: jest.fn(),
    queue: undefined as unknown as OfflineQueue,
    async launch() {
      phone.queue?.stop();
      phone.queue = await loadOfflineQueue({
        storage,
        writes: [write],
        api: {} as ApiClient,
        queryClient: new QueryClient(),
        files: { delete: phone.deleteFile },
        onConflict: phone.onConflict,
      });
      return phone;
    },
    enqueue: (text: string, groupId = "task-1", file?: LocalFile) =>
      phone.queue.enqueue(write, { locationId: "location-1", groupId, payload: { text, file } }),
    getEntries: () => phone.queue.state.getState().entries,
  };
  phones.push(phone);
  return phone;
}

const phones: { queue?: OfflineQueue }[] = [];

export function resetQueuePhones() {
  phones.splice(0).forEach(({ queue }) => queue?.stop());
  onlineManager.setOnline(true);
}
