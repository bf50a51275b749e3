import { defineConfig } from "@playwright/test";

import { LANGUAGES, type Language } from "./lib/i18n/languages";
import { getChromiumLaunchOptions } from "./scripts/chromium";
import { PHONE_VIEWPORT } from "./tests/browser/support/capture";

export default defineConfig<{ language: Language }>({
  testDir: "tests/browser",
  globalSetup: "./tests/browser/support/build-preview.ts",
  reporter: "list",
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  // An error state appears only after the API client's retries.
  expect: { timeout: 25_000 },
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor: 2,
    timezoneId: "Europe/Vilnius",
    contextOptions: { reducedMotion: "reduce" },
    actionTimeout: 25_000,
    screenshot: "only-on-failure",
  },
  projects: LANGUAGES.map((language) => ({ name: language, use: { language, locale: language } })),
});
