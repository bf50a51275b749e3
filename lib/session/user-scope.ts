import { focusManager } from "@tanstack/react-query";
import { Image } from "expo-image";

import type { Adapters } from "@/lib/adapters/types";
import { createApiClient, RETRY_DELAYS_MS } from "@/lib/api/client";
import type { Profile } from "@/lib/api/types";
import { deleteDraftPhotos } from "@/lib/comments/draft-store";
import { loadOfflineQueue } from "@/lib/offline-queue/queue";
import type { QueuedWrite } from "@/lib/offline-queue/types";
import { CACHE_STORAGE_KEY, persistCache } from "@/lib/query/cache-persistence";
import { createQueryClient } from "@/lib/query/query-client";

import { createUserStorage } from "./user-storage";

export const SELECTED_LOCATION_KEY = "selected-location";

export type UserScopeOptions = {
  adapters: Adapters;
  queuedWrites: QueuedWrite[];
  onConflict: (message: string) => void;
};

type SessionAccess = { getToken: () => string | null; onUnauthorized: () => void };

export type UserScope = Awaited<ReturnType<typeof openUserScope>>;

/** Everything that belongs to one signed-in user: API client, storage, cache and queue. */
export async function openUserScope(
  initialProfile: Profile,
  session: SessionAccess,
  { adapters: { apiUrl, files }, queuedWrites, onConflict }: UserScopeOptions,
) {
  let isOpen = true;
  // A request that outlives this scope must not use, or end, the next user's session.
  const clientOptions = {
    apiUrl,
    files,
    getToken: () => (isOpen ? session.getToken() : null),
    onUnauthorized: () => isOpen && session.onUnauthorized(),
  };
  const storage = createUserStorage(initialProfile.id);
  const queryClient = createQueryClient();
  const cache = await persistCache(queryClient, storage);
  const queue = await loadOfflineQueue({
    storage,
    writes: queuedWrites,
    // The queue does its own retries.
    api: createApiClient(clientOptions),
    queryClient,
    files,
    onConflict,
  });
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) =>
    isFocused ? queue.deliverNow() : void cache.saveNow(),
  );

  async function close() {
    isOpen = false;
    unsubscribeFromFocus();
    queue.stop();
    await cache.saveAndStop();
  }

  return {
    api: createApiClient({ ...clientOptions, retryDelaysMs: RETRY_DELAYS_MS }),
    storage,
    queryClient,
    queue,
    initialProfile,
    initialLocationId: await storage.getItem(SELECTED_LOCATION_KEY),
    close,

    /** Keeps unsent changes and drafts for the same user's next sign-in. */
    async closeAndDeleteCache() {
      await close();
      await storage.removeItem(CACHE_STORAGE_KEY);
    },

    async closeAndDeleteAll() {
      await close();
      await queue.discardAll();
      await deleteDraftPhotos(storage, files);
      await storage.clear();
      await Promise.allSettled([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
  };
}
