import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

import { expect, test } from "../support";
import { openTab } from "../support/navigation";

const EMPTY_PAGE = { items: [], nextCursor: null };

async function openFoodSafetyTab(page: Page, t: TFunction) {
  await openTab(page, t("navigation.tabs.FoodSafety"));
}

async function openFoodSafetyFromMore(page: Page, t: TFunction) {
  await openTab(page, t("navigation.tabs.More"));
  await page.getByRole("button", { name: t("navigation.tabs.FoodSafety") }).click();
}

test("staff log a temperature", async ({ page, t, signIn, device, capture }) => {
  await signIn("staff@example.com");
  await openFoodSafetyTab(page, t);
  await expect(page.getByText("Milk fridge")).toBeVisible();
  await capture("food-safety/units");

  await page
    .getByRole("button", { name: t("foodSafety.log.forUnit", { name: "Freezer" }) })
    .click();
  const field = page.getByRole("textbox", { name: t("foodSafety.log.temperature") });
  await expect(field).toBeFocused();
  await page.keyboard.type("18,5");
  await expect(field).toHaveValue("−18,5");
  await capture("food-safety/log-pass");

  await field.fill("-12");
  const saveButton = page.getByRole("button", { name: t("foodSafety.log.saveAndNotify") });
  await saveButton.click();
  await capture("food-safety/log-fail");

  await device.setOnline(false);
  await page.getByRole("button", { name: t("foodSafety.log.actions.closedDoor") }).click();
  await saveButton.click();
  await expect(page.getByText(t("foodSafety.unsentFail")).first()).toBeVisible();
  await capture("food-safety/units-offline", { height: 960 });
});

test("units not logged today", async ({ page, t, server, signIn, capture }) => {
  await server.setClock("2027-01-12T05:30:00Z");
  await signIn("staff@example.com");
  await openFoodSafetyTab(page, t);
  await expect(page.getByText(t("foodSafety.notLoggedToday"))).toHaveCount(3);
  await capture("food-safety/units-due");
});

test("a manager reviews the records", async ({ page, t, signIn, capture }) => {
  await signIn("manager@example.com");
  await openFoodSafetyFromMore(page, t);
  await page
    .getByRole("button", { name: t("foodSafety.openUnit", { name: "Milk fridge" }) })
    .click();
  await expect(page.getByText(t("foodSafety.chart.highest"))).toBeVisible();
  await capture("food-safety/unit", { height: 1200 });

  await page
    .getByRole("button", { name: t("foodSafety.mistake.confirm") })
    .first()
    .click();
  await capture("food-safety/mistake");
  await page.getByRole("button", { name: t("common.close") }).click();
  await page.getByRole("button", { name: t("common.back") }).click();

  for (const section of ["cleaning", "safety"] as const) {
    await page.getByRole("radio", { name: t(`foodSafety.sections.${section}`) }).click();
    await capture(`food-safety/${section}`, { height: 1200 });
  }
});

test("no units and no checks", async ({ page, t, signIn, network, capture }) => {
  await network.respond(/^\/(temperature-units|checks)/, EMPTY_PAGE);
  await signIn("manager@example.com");
  await openFoodSafetyFromMore(page, t);
  await capture("food-safety/units-empty");
  await page.getByRole("radio", { name: t("foodSafety.sections.cleaning") }).click();
  await capture("food-safety/checks-empty");
});

test("loading and error", async ({ page, t, signIn, network, capture }) => {
  await network.hang("/temperature-units");
  await network.fail("/checks");
  await signIn("staff@example.com");
  await openFoodSafetyTab(page, t);
  await capture("food-safety/loading");
  await page.getByRole("radio", { name: t("foodSafety.sections.safety") }).click();
  await expect(page.getByRole("button", { name: t("common.retry") })).toBeVisible();
  await capture("food-safety/error");
});
