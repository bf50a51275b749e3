import type { Query, QueryClient } from "@tanstack/react-query";
import {
  type PersistedClient,
  type Persister,
  persistQueryClientRestore,
  persistQueryClientSave,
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
const SAVE_DELAY_MS = 1000;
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

/** The library's own persister throttles by `Date.now`, and stalls if the phone's clock goes back. */
function createPersister(storage: UserStorage): Persister {
  return {
    persistClient: (client) => storage.setItem(CACHE_STORAGE_KEY, serializeCache(client)),
    removeClient: () => storage.removeItem(CACHE_STORAGE_KEY),
    async restoreClient() {
      const value = await storage.getItem(CACHE_STORAGE_KEY);
      return value ? JSON.parse(value) : undefined;
    },
  };
}

/** Restores the user's cache into `queryClient`, and saves every later change. */
export async function persistCache(queryClient: QueryClient, storage: UserStorage) {
  const options = {
    queryClient,
    persister: createPersister(storage),
    // Another version of the app may expect other shapes.
    buster: Constants.expoConfig?.version,
    maxAge: CACHE_LIFETIME_MS,
    dehydrateOptions: { shouldDehydrateQuery, shouldDehydrateMutation: () => false },
  };
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  function saveNow() {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    return persistQueryClientSave(options).catch(console.warn);
  }

  // The library discards an unreadable cache before it rethrows.
  await persistQueryClientRestore(options).catch(console.warn);
  const unsubscribe = queryClient.getQueryCache().subscribe(({ type }) => {
    if (type === "updated" || type === "removed") saveTimer ??= setTimeout(saveNow, SAVE_DELAY_MS);
  });
  return {
    saveNow,
    saveAndStop() {
      unsubscribe();
      return saveNow();
    },
  };
}
