/** Steps and waits that several acceptance tests share. */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";

import { fillField, launchApp, press } from "./app";
import type { TestServer } from "./server";

/** Requests a code on the sign-in screen, and returns it from the mailbox. */
export async function requestCode(server: TestServer, email: string) {
  await fillField("Email", email);
  await press("Email me a code");
  await screen.findByText("Check your email");
  return server.getSignInCode(email.trim().toLowerCase());
}

export async function openTasksTab(server: TestServer) {
  const phone = await launchApp(server, "manager@example.com");
  await press("Tasks", "tab");
  return phone;
}

export async function openFromMore(server: TestServer, email: string, rowName: string | RegExp) {
  const phone = await launchApp(server, email);
  await press("More", "tab");
  await press(rowName);
  return phone;
}

/** Picks `date-YYYY-MM-DD`, `hour-HH` or `minute-mm` in the dialog of the button named `name`. */
export async function pickDateTime(name: RegExp, ...testIds: string[]) {
  await press(name);
  for (const testId of testIds) await fireEventAsync.press(await screen.findByTestId(testId));
  await press("Done");
}

/** `toBeNull` is avoided: each failed attempt would format the element's whole fiber tree. */
export function waitForTextRemoval(text: string | RegExp) {
  return waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
}

/** The query cache is saved with a delay, which a restart must not overtake. */
export function waitForStoredText(text: string) {
  return waitFor(async () => {
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(entries.some(([, value]) => value?.includes(text))).toBe(true);
  });
}

/**
 * The first POST to a path that ends in `pathSuffix` reaches the server, but its response is lost.
 * Returns a function that counts those requests. The next fake device replaces `fetch` again.
 */
export function dropFirstResponse(pathSuffix: string) {
  const deviceFetch = globalThis.fetch;
  let requestCount = 0;
  globalThis.fetch = async (input, init) => {
    const response = await deviceFetch(input, init);
    const { method, url } = input as Request;
    const isMatch = method === "POST" && url.endsWith(pathSuffix);
    if (isMatch && ++requestCount === 1) throw new TypeError("Network request failed");
    return response;
  };
  return () => requestCount;
}
