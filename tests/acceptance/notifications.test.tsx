import { screen, waitFor } from "@testing-library/react-native";

import { TOKEN_KEY } from "@/lib/session/credentials";
import { createPhone, fillField, launchApp, press, setUpServer } from "@/tests/support/app";
import { findDemoThread } from "@/tests/support/demo-thread";
import { createApi } from "@/tests/support/server-api";
import { requestCode } from "@/tests/support/steps";
import { COMPOSER } from "@/tests/support/thread-screen";

const server = setUpServer();

async function findThread() {
  return findDemoThread(await server.signIn("manager@example.com"));
}

test("an Activity row opens its thread", async () => {
  await launchApp(server, "staff@example.com");
  await press("Activity");
  await press(/mentioned you in “Open the espresso bar”/);

  expect(await screen.findByLabelText(COMPOSER)).toBeVisible();
});

test("Mark all read clears the unread count", async () => {
  const ruta = await server.signIn("staff@example.com");
  await launchApp(server, "staff@example.com");
  await press("Activity");
  await press("Mark all read");

  await waitFor(async () =>
    expect(await ruta.get("/notifications/unread-count")).toEqual({ unreadCount: 0 }),
  );
});

test("a push that launches the app switches location and opens the thread", async () => {
  const phone = await launchApp(server, "jonas@example.com");
  await press(/Riverside kiosk/);
  await screen.findByRole("tab", { name: "Today" });
  await screen.unmountAsync();
  phone.controls.tapPush((await findThread()).push);
  await phone.launch();
  await screen.findByLabelText(COMPOSER);
  await press("Back");

  expect(await screen.findByRole("button", { name: /Old Town café. Switch/ })).toBeVisible();
});

test("a push for another location switches to it from a pushed screen", async () => {
  const phone = await launchApp(server, "jonas@example.com");
  await press(/Riverside kiosk/);
  await press("Activity");
  await screen.findByRole("button", { name: "Back" });
  phone.controls.tapPush((await findThread()).push);

  expect(await screen.findByLabelText(COMPOSER)).toBeVisible();
});

test("an Activity row of another location switches to it", async () => {
  await launchApp(server, "jonas@example.com");
  await press(/Riverside kiosk/);
  await press("Activity");
  await press(/Engineer comes/);

  expect(await screen.findByLabelText(COMPOSER)).toBeVisible();
});

test("a comment queued when the session ended is sent after the same user signs in", async () => {
  const thread = await findThread();
  const phone = await createPhone(server, "staff@example.com");
  const token = await phone.adapters.secureStorage.getItem(TOKEN_KEY);
  phone.controls.tapPush(thread.push);
  await phone.launch();
  await screen.findByText(/Engineer comes/);
  phone.controls.setOnline(false);
  await fillField(COMPOSER, "Still here");
  await press("Send");
  await screen.findByText("Waiting for a connection");
  await createApi(server.url, token!).post("/auth/logout");
  phone.controls.setOnline(true);

  await fillField("Code", await requestCode(server, "staff@example.com"));

  await waitFor(async () => expect((await thread.listTexts()).at(-1)).toBe("Still here"));
});
