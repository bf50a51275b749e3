import { expect, type Locator, type Page } from "@playwright/test";
import type { TFunction } from "i18next";

import type { catalogs } from "@/lib/i18n/catalogs";

type Role = Parameters<Page["getByRole"]>[0];

export async function tap(scope: Page | Locator, name: string | RegExp, role: Role = "button") {
  await scope.getByRole(role, { name, exact: true }).click();
}

/** Of several buttons, the last is on top: in a sheet, or on the screen that was pushed last. */
export function getButton(page: Page, name: string | RegExp, { exact = false } = {}) {
  return page.getByRole("button", { name, exact }).last();
}

export async function clickButton(...args: Parameters<typeof getButton>) {
  await getButton(...args).click();
}

export async function expectText(page: Page, text: string, timeout?: number) {
  await expect(page.getByText(text).last()).toBeVisible({ timeout });
}

export async function openTab(page: Page, name: string) {
  await tap(page, name, "tab");
}

/** Answers the picker that a user with several locations gets after sign-in. */
export async function pickLocation(page: Page, name = "Old Town café") {
  await tap(page, new RegExp(name));
}

type MoreRow = keyof typeof catalogs.en.navigation.more;

export async function openFromMore(page: Page, t: TFunction, row: MoreRow) {
  await page.getByRole("tab", { name: t("navigation.tabs.More") }).click();
  await page
    .getByText(t(`navigation.more.${row}`), { exact: true })
    .last()
    .click();
}
