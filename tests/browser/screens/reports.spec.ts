import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

import { expect, test } from "../support";
import { openTab } from "../support/navigation";

async function openReports(page: Page, t: TFunction) {
  await openTab(page, t("navigation.tabs.More"));
  await page.getByRole("button", { name: t("navigation.more.reports") }).click();
  await page.getByRole("button", { name: t("reports.periods.thisWeek") }).click();
}

test("an owner reads last week's hours", async ({ page, t, signIn, capture }) => {
  await signIn("owner@example.com");
  await page.getByText("Old Town café").last().click();
  await openReports(page, t);
  await capture("reports/period");
  await page.getByRole("radio", { name: t("reports.periods.lastWeek") }).click();
  await page.getByRole("switch", { name: t("navigation.allLocations") }).click();
  await expect(page.getByText("Oleh Kovalenko").last()).toBeVisible();
  await capture("reports/hours", { height: 1200 });

  await page.getByRole("button", { name: t("reports.hours.everyone") }).click();
  await capture("reports/member-filter");
  await page.getByRole("button", { name: t("common.close") }).click();
  await page.getByRole("button", { name: "Tomas Stankus" }).click();
  await capture("reports/member-hours");
});

test("custom dates", async ({ page, t, signIn, capture }) => {
  await signIn("manager@example.com");
  await openReports(page, t);
  await page.getByRole("radio", { name: t("reports.periods.custom") }).click();

  for (const [day, name] of [
    ["2027-01-15", "reports/empty"],
    ["2027-01-20", "reports/reversed-range"],
  ] as const) {
    await page.getByRole("button", { name: t("reports.from") }).click();
    await page.getByTestId(`date-${day}`).click();
    await page.getByRole("button", { name: t("common.done") }).click();
    await capture(name);
  }
});

test("export progress and failure", async ({ page, t, signIn, network, capture }) => {
  await network.hang("/reports/compliance");
  await network.fail("/reports/tasks");
  await signIn("manager@example.com");
  await openReports(page, t);
  await page.getByRole("radio", { name: t("reports.periods.lastMonth") }).click();
  const pdfButton = page.getByRole("button", {
    name: t("reports.export.start", { format: "PDF" }),
  });

  await page.getByRole("radio", { name: t("reports.compliance.tab") }).click();
  await pdfButton.click();
  await capture("reports/export-progress");
  await page.getByRole("button", { name: t("common.cancel") }).click();

  await page.getByRole("radio", { name: t("reports.tasks.tab") }).click();
  await pdfButton.click();
  await expect(page.getByText(t("reports.export.failed"))).toBeVisible();
  await capture("reports/export-failed");
});
