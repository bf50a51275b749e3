import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

import { createBusiness } from "@/tests/support/business";

import { expect, test } from "../support";
import { openTab, pickLocation, tap } from "../support/navigation";

async function openFromMore(page: Page, t: TFunction, rowTitle: string) {
  await openTab(page, t("navigation.tabs.More"));
  await tap(page, new RegExp(`^${rowTitle}`));
}

test("all locations", async ({ page, t, signIn, capture }) => {
  await signIn("owner@example.com");
  await pickLocation(page);
  await openFromMore(page, t, t("navigation.allLocations"));
  await expect(page.getByText("Riverside kiosk")).toBeVisible();
  await capture("locations/overview");
  await tap(page, t("locations.add.title"));
  await capture("locations/add");
});

test("all locations after a failure", async ({ page, t, signIn, network, capture }) => {
  await network.fail(/\/overview$/);
  await signIn("owner@example.com");
  await pickLocation(page);
  await openFromMore(page, t, t("navigation.allLocations"));
  await expect(page.getByRole("button", { name: t("common.retry") })).toBeVisible();
  await capture("locations/error");
});

test("modules on the free plan", async ({ page, t, server, signIn, capture }) => {
  await createBusiness(await server.signIn("nida@example.com", "Nida Šimkutė"));
  await signIn("nida@example.com");
  await openFromMore(page, t, t("navigation.more.modules"));
  await tap(page, new RegExp(t("plans.modules.temperatureLog.name")), "switch");
  await capture("plans/modules");
  await tap(page, new RegExp(t("plans.modules.safetyChecks.name")), "switch");
  await capture("plans/swap-module");
});

test("settings", async ({ page, t, signIn, capture }) => {
  await signIn("owner@example.com");
  await pickLocation(page);
  await openFromMore(page, t, t("settings.title"));
  await capture("settings/owner");

  await tap(page, new RegExp(`^${t("settings.name")}`));
  await capture("settings/name-sheet");
  await tap(page, t("common.close"));
  for (const name of ["notifications", "help", "privacy"] as const) {
    await tap(page, t(`settings.${name}.title`));
    await capture(`settings/${name}`, { height: 1100 });
    await tap(page, t("common.back"));
  }
  await tap(page, t("settings.deleteAccount.title"));
  await expect(page.getByText(t("settings.deleteAccount.soleOwner"))).toBeVisible();
  await capture("settings/delete-account-blocked");
  await tap(page, t("settings.deleteBusiness.action"));
  await capture("settings/delete-business");
});
