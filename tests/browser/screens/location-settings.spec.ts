import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

import { createUnpinnedBusiness } from "@/tests/support/business";

import { expect, test } from "../support";
import { openFromMore, pickLocation } from "../support/navigation";

const OWNER = "nida@example.com";

async function openSettings(page: Page, t: TFunction) {
  await openFromMore(page, t, "locationSettings");
  await expect(page.getByText(t("geofence.coordinates"), { exact: true })).toBeVisible();
}

test("A new owner sets the pin", async ({ page, t, server, signIn, device, capture }) => {
  await createUnpinnedBusiness(server, OWNER);
  await signIn(OWNER);
  await openSettings(page, t);
  await capture("location-settings/no-pin");

  await page.getByRole("button", { name: t("geofence.useMyPosition") }).click();
  await expect(page.getByLabel(t("geofence.coordinates"))).toHaveValue("54.6872, 25.2797");
  await capture("location-settings/pinned", { height: 1400 });

  await device.setPermission("location", "blocked");
  await page.getByRole("button", { name: t("geofence.useMyPosition") }).click();
  await page.getByLabel(t("geofence.coordinates")).fill("54,68");
  await page.getByRole("button", { name: t("geofence.save") }).click();
  await expect(page.getByText(t("geofence.coordinatesInvalid"))).toBeVisible();
  await capture("location-settings/errors", { height: 1000 });
});

test("The diagram replaces a missing map", async ({ page, t, signIn, capture }) => {
  await signIn("owner@example.com", { hasMap: false });
  await pickLocation(page);
  await openSettings(page, t);
  await capture("location-settings/no-map");
});

test("A manager reads the settings", async ({ page, t, signIn, capture }) => {
  await signIn("manager@example.com");
  await openSettings(page, t);
  await capture("location-settings/manager");
});
