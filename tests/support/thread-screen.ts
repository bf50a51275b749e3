/** Drives the comment thread in acceptance tests. */
import { fireEvent, screen } from "@testing-library/react-native";

import { createPhone, fillField, press } from "./app";
import { findDemoThread } from "./demo-thread";
import { signInManager } from "./member";
import type { TestServer } from "./server";

export const COMPOSER = "Write a comment";

/** Rūta opens the thread on her phone. Marta, a manager, uses the API. */
export async function openThread(server: TestServer, title?: string) {
  const marta = await signInManager(server);
  const thread = await findDemoThread(marta, title);
  const phone = await createPhone(server, "staff@example.com");
  async function restartApp() {
    await phone.launch();
    await screen.findByRole("tab", { name: "More" });
    phone.controls.tapPush(thread.push);
    await screen.findByLabelText(COMPOSER);
  }
  await restartApp();
  await screen.findByText(/Barista, managers/);
  await screen.findByRole("button", { name: "Mute this thread" });
  return { marta, thread, controls: phone.controls, restartApp };
}

export async function sendComment(text: string) {
  await fillField(COMPOSER, text);
  await press("Send");
  await screen.findByText(text);
}

export async function chooseAction(
  text: string,
  action: string,
  role: "button" | "checkbox" = "button",
) {
  fireEvent(await screen.findByText(text), "longPress");
  await press(action, role);
}
