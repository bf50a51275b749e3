import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

import { createUnpinnedBusiness } from "@/tests/support/business";

import { expect, test } from "../support";
import { clickButton, getButton, openTab } from "../support/navigation";

const getRadio = (page: Page, name: string | RegExp) => page.getByRole("radio", { name }).last();

async function openTasks(page: Page, t: TFunction) {
  await openTab(page, t("navigation.tabs.Tasks"));
}

async function openChecklists(page: Page, t: TFunction) {
  await openTab(page, t("navigation.tabs.More"));
  await clickButton(page, t("navigation.more.checklists"));
}

test("a day's tasks, filtered and skipped", async ({ page, t, signIn, capture }) => {
  await signIn("manager@example.com");
  await openTasks(page, t);
  await expect(getButton(page, /^Fill the pastry case/)).toBeVisible();
  await capture("planning/day", { height: 1250 });

  await clickButton(page, t("taskPlanning.filter.anyStatus"));
  await capture("planning/day-status-filter");
  await getRadio(page, t("tasks.status.skipped")).click();
  await clickButton(page, t("taskPlanning.filter.everyone"));
  await getRadio(page, /Rūta Kazlauskaitė/).click();
  await capture("planning/day-no-matches");

  await clickButton(page, t("taskPlanning.skipDay.label"));
  await page.getByLabel(t("common.reason")).fill("Closed for a private event");
  await capture("planning/day-skip");
  await clickButton(page, t("taskPlanning.skipDay.confirm"));
  await expect(page.getByText(t("tasks.closedDay")).last()).toBeVisible();
  await capture("planning/day-skipped");
});

test("a day that fails to load", async ({ page, t, signIn, network, capture }) => {
  await network.fail("/tasks");
  await signIn("manager@example.com");
  await openTasks(page, t);
  await expect(getButton(page, t("common.retry"))).toBeVisible();
  await capture("planning/day-error");
});

test("templates, paused and archived", async ({ page, t, signIn, capture }) => {
  const openMenu = (title: string) =>
    clickButton(page, t("taskPlanning.templates.menu", { title }));
  await signIn("manager@example.com");
  await openTasks(page, t);
  await getRadio(page, t("taskPlanning.panes.templates")).click();
  await openMenu("Close the till");
  await capture("planning/template-menu");
  await clickButton(page, t("taskPlanning.templates.pause.label"));
  await expect(page.getByText(t("taskPlanning.templates.paused"), { exact: true })).toBeVisible();
  await capture("planning/templates", { height: 1400 });

  await openMenu("Deep-clean the oven");
  await clickButton(page, t("taskPlanning.templates.archive.hint"));
  await expect(page.getByText(t("taskPlanning.templates.archive.result"))).toBeVisible();
  await clickButton(page, t("taskPlanning.archive.title"));
  await expect(getButton(page, /^Deep-clean the oven/)).toBeVisible();
  await capture("planning/templates-archived");
});

test("the task editor", async ({ page, t, signIn, capture }) => {
  await signIn("manager@example.com");
  await openTasks(page, t);
  await clickButton(page, t("tasks.today.addTask"));
  await clickButton(page, t("taskPlanning.editor.save"));
  await capture("planning/editor-errors");

  await page.getByLabel(t("taskPlanning.editor.title")).fill("Deep-clean the grinder");
  await clickButton(page, t("taskPlanning.assignee.title"));
  await capture("planning/editor-assignee");
  await getRadio(page, /^Barista/).click();
  await clickButton(page, t("tasks.detail.checklist"));
  await capture("planning/editor-checklist");
  await getRadio(page, /^Oven care/).click();
  await page.getByRole("switch", { name: t("taskPlanning.editor.photoRequired") }).click();
  await getRadio(page, t("taskPlanning.repeat.weekly")).click();
  await page.getByRole("checkbox", { name: /Thursday|Ketvirtadienis/ }).click();
  await capture("planning/editor", { height: 1000 });

  await getRadio(page, t("taskPlanning.repeat.daily")).click();
  await clickButton(page, t("taskPlanning.assignee.title"));
  await getRadio(page, /Milk fridge/).click();
  await clickButton(page, t("taskPlanning.editor.dueTime"));
  await page.getByTestId("hour-07").click();
  await clickButton(page, t("common.done"));
  await capture("planning/editor-warnings", { height: 1150 });

  await getRadio(page, t("taskPlanning.repeat.monthly")).click();
  await clickButton(page, t("taskPlanning.repeat.monthDay"));
  await capture("planning/editor-month-day");
});

test("the checklist library", async ({ page, t, signIn, capture }) => {
  await signIn("manager@example.com");
  await openChecklists(page, t);
  await expect(getButton(page, /^Closing the till/)).toBeVisible();
  await capture("planning/checklists");
  await clickButton(page, t("checklists.deletion.label", { name: "Oven care" }));
  await capture("planning/checklist-in-use");
  await clickButton(page, t("common.cancel"));
  await clickButton(page, t("checklists.create"));
  await capture("planning/checklist-new");
  await page.getByLabel(t("checklists.editor.newItem")).pressSequentially("Mop\nLock up\n");
  await expect(
    page.getByLabel(t("checklists.editor.item", { number: 2 }), { exact: true }),
  ).toHaveValue("Lock up");
  await capture("planning/checklist-typed");
});

test("dragging reorders a checklist", async ({ page, t, signIn, capture }) => {
  const getItem = (number: number) =>
    page.getByRole("textbox", { name: t("checklists.editor.item", { number }), exact: true });
  await signIn("manager@example.com");
  await openChecklists(page, t);
  await clickButton(page, /^Closing the till/);
  await expect(getItem(1)).toHaveValue("Print the Z report");
  await capture("planning/checklist-editor", { height: 1000 });

  await page.getByTestId("drag-handle-1").hover();
  const target = (await page.getByTestId("drag-handle-3").boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(target.x + 20, target.y + 40, { steps: 40 });
  await page.mouse.up();

  await expect(getItem(3)).toHaveValue("Print the Z report");
});

test("a new business", async ({ page, t, signIn, server, capture }) => {
  await createUnpinnedBusiness(server, "nida@example.com");
  await signIn("nida@example.com");
  await openTasks(page, t);
  await expect(page.getByText(t("taskPlanning.firstTask.title"))).toBeVisible();
  await capture("planning/first-task");
  await openChecklists(page, t);
  await expect(page.getByText(t("checklists.emptyTitle"))).toBeVisible();
  await capture("planning/checklists-empty");
});
