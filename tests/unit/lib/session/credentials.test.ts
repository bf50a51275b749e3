import AsyncStorage from "@react-native-async-storage/async-storage";

import { createFakeAdapters } from "@/dev/adapters";
import { createCredentials, TOKEN_KEY } from "@/lib/session/credentials";
import { DAY_MS } from "@/lib/time-zone";

async function synchronizeAfter(ageMs: number, response: () => Promise<Response>) {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  const { adapters } = createFakeAdapters();
  globalThis.fetch = response;
  const credentials = createCredentials(adapters);
  await credentials.saveToken("old-token");
  jest.advanceTimersByTime(ageMs);
  await credentials.synchronize();
  return adapters.secureStorage.getItem(TOKEN_KEY);
}

const respondWithNewToken = async () =>
  new Response('{"token":"new-token"}', { headers: { "X-Server-Time": new Date().toISOString() } });

test("a week-old token is exchanged", async () => {
  expect(await synchronizeAfter(7 * DAY_MS, respondWithNewToken)).toBe("new-token");
});

test("a newer token is kept", async () => {
  expect(await synchronizeAfter(6 * DAY_MS, respondWithNewToken)).toBe("old-token");
});

test("a failed exchange keeps the token", async () => {
  expect(await synchronizeAfter(7 * DAY_MS, () => Promise.reject())).toBe("old-token");
});
