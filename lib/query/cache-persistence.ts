import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { Query, QueryClient } from "@tanstack/react-query";
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
} from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";

import type { UserStorage } from "@/lib/session/user-storage";
import { DAY_MS } from "@/lib/time-zone";

declare module "@tanstack/react-query" {
  interface Register {
    /** `essential` data is saved first when space runs out; `never` is kept in memory only. */
    queryMeta: { persistence?: "essential" | "never" };
  }
}

export const CACHE_STORAGE_KEY = "query-cache";
const CACHE_LIFETIME_MS = 7 * DAY_MS;
const SAVE_INTERVAL_MS = 1000;
/** Android cannot read a value over 2 MB, and a UTF-16 code unit takes up to 3 bytes. */
export const MAX_CACHE_LENGTH = 600_000;

type PersistedQuery = PersistedClient["clientState"]["queries"][number];

function compareImportance(first: PersistedQuery, second: PersistedQuery): number {
  const getRank = (query: PersistedQuery) => (query.meta?.persistence === "essential" ? 1 : 0);
  return getRank(second) - getRank(first) || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

/** Keeps the most important queries that fit. One whose refresh failed is saved with its data. */
function serializeCache({ clientState, ...header }: PersistedClient): string {
  const queries: PersistedQuery[] = [];
  let length = 0;
  for (const query of [...clientState.queries].sort(compareImportance)) {
    const state = { ...query.state, status: "success", error: null } as const;
    const queryLength = JSON.stringify({ ...query, state }).length;
    if (length + queryLength > MAX_CACHE_LENGTH) continue;
    length += queryLength;
    queries.push({ ...query, state });
  }
  return JSON.stringify({ ...header, clientState: { mutations: [], queries } });
}

function shouldDehydrateQuery({ meta, state }: Query): boolean {
  return (
    meta?.persistence !== "never" &&
    state.data !== undefined &&
    Date.now() - state.dataUpdatedAt < CACHE_LIFETIME_MS
  );
}

/** Restores the user's cache into `queryClient`, and saves every later change. */
export async function persistCache(queryClient: QueryClient, storage: UserStorage) {
  let isStopped = false;
  // A throttled save can still arrive after `stop`, when the cache may have been deleted.
  const setItem = (key: string, value: string) => isStopped || storage.setItem(key, value);
  const createOptions = (throttleTime: number) => ({
    queryClient,
    persister: createAsyncStoragePersister({
      storage: { ...storage, setItem },
      key: CACHE_STORAGE_KEY,
      serialize: serializeCache,
      throttleTime,
    }),
    // Another version of the app may expect other shapes.
    buster: Constants.expoConfig?.version,
    maxAge: CACHE_LIFETIME_MS,
    dehydrateOptions: { shouldDehydrateQuery, shouldDehydrateMutation: () => false },
  });

  // The library discards an unreadable cache before it rethrows.
  await persistQueryClientRestore(createOptions(0)).catch(console.warn);
  const unsubscribe = persistQueryClientSubscribe(createOptions(SAVE_INTERVAL_MS));
  const saveNow = () => persistQueryClientSave(createOptions(0));
  return {
    saveNow,
    async saveAndStop() {
      unsubscribe();
      await saveNow();
      isStopped = true;
    },
  };
}
