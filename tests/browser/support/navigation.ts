import type { Locator, Page } from "@playwright/test";

type Role = Parameters<Page["getByRole"]>[0];

export async function tap(scope: Page | Locator, name: string | RegExp, role: Role = "button") {
  await scope.getByRole(role, { name, exact: true }).click();
}

export async function openTab(page: Page, name: string) {
  await tap(page, name, "tab");
}

/** Answers the picker that a user with several locations gets after sign-in. */
export async function pickLocation(page: Page, name = "Old Town café") {
  await tap(page, new RegExp(name));
}
