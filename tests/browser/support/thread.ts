import type { Locator, Page } from "@playwright/test";

import { findDemoThread } from "@/tests/support/demo-thread";

import { expect, test as baseTest } from "./index";

export type DemoThread = Awaited<ReturnType<typeof findDemoThread>>;

export const test = baseTest.extend<{
  /** The thread as Marta, a manager, reaches it through the API. */
  findThread: (title?: string) => Promise<DemoThread>;
  openThread: (thread: DemoThread, email?: string) => Promise<void>;
  composer: Locator;
}>({
  findThread: ({ server, page: _page }, use) =>
    use(async (title) => findDemoThread(await server.signIn("manager@example.com"), title)),
  composer: ({ page, t }, use) =>
    use(page.getByRole("textbox", { name: t("comments.composer.label") })),
  openThread: ({ page, signIn, device }, use) =>
    use(async (thread, email = "staff@example.com") => {
      await signIn(email);
      await expect(page.getByRole("tab").first()).toBeVisible();
      await device.tapPush(thread.push);
    }),
});

export const getTimeline = (page: Page) => page.getByTestId("timeline");
export const findComment = (page: Page, text: string) =>
  getTimeline(page).getByText(text, { exact: true }).last();
export const longPress = (locator: Locator) => locator.click({ delay: 700 });
