import AsyncStorage from "@react-native-async-storage/async-storage";
import type { QueryClient } from "@tanstack/react-query";

import { MAX_CACHE_LENGTH, persistCache } from "@/lib/query/cache-persistence";
import { createQueryClient } from "@/lib/query/query-client";
import { createUserStorage } from "@/lib/session/user-storage";
import { DAY_MS } from "@/lib/time-zone";

const LARGE_TEXT = "x".repeat(MAX_CACHE_LENGTH * 0.6);

beforeEach(() => AsyncStorage.clear());

async function openCache(userId: string) {
  const queryClient = createQueryClient();
  const cache = await persistCache(queryClient, createUserStorage(userId));
  return { queryClient, cache };
}

/** Returns the names of the queries that `userId` finds after a restart. */
async function saveAndRestore(fill: (queryClient: QueryClient) => unknown, userId = "ruta") {
  const { queryClient, cache } = await openCache("ruta");
  await fill(queryClient);
  await cache.saveAndStop();
  const restored = await openCache(userId);
  await restored.cache.saveAndStop();
  return restored.queryClient.getQueriesData({}).map(([[name]]) => name);
}

test("data survives a restart even though its last refresh failed", async () => {
  const names = await saveAndRestore((queryClient) => {
    queryClient.setQueryData(["tasks"], [1], { updatedAt: Date.now() - DAY_MS });
    return queryClient.prefetchQuery({ queryKey: ["tasks"], queryFn: () => Promise.reject() });
  });

  expect(names).toEqual(["tasks"]);
});

test("another user sees none of it", async () => {
  const names = await saveAndRestore((client) => client.setQueryData(["tasks"], [1]), "jonas");

  expect(names).toEqual([]);
});

test("data older than seven days is dropped", async () => {
  const updatedAt = Date.now() - 7 * DAY_MS;
  const names = await saveAndRestore((client) => client.setQueryData(["old"], 1, { updatedAt }));

  expect(names).toEqual([]);
});

test("when space runs out, essential data is kept before newer data", async () => {
  const names = await saveAndRestore((queryClient) => {
    queryClient.setQueryDefaults(["today"], { meta: { persistence: "essential" } });
    queryClient.setQueryData(["today"], LARGE_TEXT, { updatedAt: Date.now() - DAY_MS });
    queryClient.setQueryData(["thread"], LARGE_TEXT);
    queryClient.setQueryData(["members"], "small");
  });

  expect(names).toEqual(["today", "members"]);
});
