/** The fixtures of browser scenarios. docs/development.md describes them. */
import { test as baseTest, expect } from "@playwright/test";
import type { TFunction } from "i18next";

import { createDeviceStore, type DeviceStore } from "@/dev/adapters/state";
import { DEVICE_STATE_KEY, LANGUAGE_KEY, SESSION_TOKEN_KEY } from "@/dev/preview/storage-keys";
import { i18n, type Language } from "@/lib/i18n";
import { startServer, type TestServer } from "@/tests/support/server";

import { captureScreen, type CaptureOptions } from "./capture";
import { createDevice, type Device } from "./device";
import { createNetwork, type Network } from "./network";
import { BLANK_PAGE_PATH, startPreviewServer } from "./preview-server";

export { expect };

type LaunchOptions = { hasMap?: boolean; showsGallery?: boolean };

type TestFixtures = {
  language: Language;
  t: TFunction;
  device: Device;
  network: Network;
  /** Opens a freshly installed app, signed out unless `token` is given. */
  openApp: (options?: LaunchOptions & { token?: string }) => Promise<void>;
  /** Opens the app as that user, in the scenario's language, and returns the user's API client. */
  signIn: (
    email: string,
    options?: LaunchOptions & { name?: string },
  ) => ReturnType<TestServer["signIn"]>;
  capture: (name: string, options?: CaptureOptions) => Promise<void>;
  initialDeviceStore: DeviceStore;
};

type WorkerFixtures = { server: TestServer; previewUrl: string };

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  language: ["en", { option: true }],

  server: [
    async ({}, use) => {
      const server = await startServer();
      await use(server);
      await server.stop();
    },
    { scope: "worker", timeout: 120_000 },
  ],

  previewUrl: [
    async ({}, use) => {
      const previewServer = await startPreviewServer();
      await use(previewServer.url);
      previewServer.stop();
    },
    { scope: "worker" },
  ],

  page: async ({ page, server }, use) => {
    const errors: string[] = [];
    page.on("pageerror", (error) => errors.push(error.stack ?? error.message));
    page.on("console", (message) => {
      // Chromium logs every refused request, and scenarios cause those on purpose.
      const isRequestFailure = message.text().startsWith("Failed to load resource");
      if (message.type() === "error" && !isRequestFailure) errors.push(message.text());
    });
    await server.reset();
    await use(page);
    expect(errors, "page errors").toEqual([]);
  },

  t: ({ language }, use) => use(i18n.getFixedT(language)),
  initialDeviceStore: ({}, use) => use(createDeviceStore()),
  device: ({ page, initialDeviceStore }, use) => use(createDevice(page, initialDeviceStore)),
  network: ({ page, server }, use) => use(createNetwork(page, server.url)),
  capture: ({ page, network, language }, use) =>
    use((name, options) => captureScreen({ page, network, language }, name, options)),

  openApp: ({ page, server, previewUrl, language, initialDeviceStore }, use) =>
    use(async ({ token, hasMap = true, showsGallery = false } = {}) => {
      await page.goto(previewUrl + BLANK_PAGE_PATH);
      await page.evaluate(
        ({ localItems, deviceKey, deviceState }) => {
          localStorage.clear();
          Object.assign(localStorage, localItems);
          sessionStorage[deviceKey] ??= deviceState;
        },
        {
          localItems: { [LANGUAGE_KEY]: language, ...(token && { [SESSION_TOKEN_KEY]: token }) },
          deviceKey: DEVICE_STATE_KEY,
          deviceState: JSON.stringify(initialDeviceStore.getState()),
        },
      );
      const flags = `${hasMap ? "" : "&noMap"}${showsGallery ? "&gallery" : ""}`;
      await page.goto(
        `${previewUrl}/?frame&time=08:52&apiPort=${new URL(server.url).port}${flags}`,
      );
    }),

  signIn: ({ server, language, openApp }, use) =>
    use(async (email, { name, ...options } = {}) => {
      const user = await server.signIn(email, name);
      await user.patch("/me", { locale: language });
      await openApp({ ...options, token: user.token });
      return user;
    }),
});
