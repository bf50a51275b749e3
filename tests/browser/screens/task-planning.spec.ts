import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

import { expect, test } from "../support";

const getButton = (page: Page, name: string | RegExp) => page.getByRole("button", { name }).last();
const getRadio = (page: Page, name: string | RegExp) => page.getByRole("radio", { name }).last();

async function openTasks(page: Page, t: TFunction) {
  await page.getByRole("tab", { name: t("navigation.tabs.Tasks") }).click();
}

async function openChecklists(page: Page, t: TFunction) {
  await page.getByRole("tab", { name: t("navigation.tabs.More") }).click();
  await getButton(page, t("navigation.more.checklists")).click();
}

test("a day's tasks, filtered and skipped", async ({ page, t, signIn, capture }) => {
  await signIn("manager@example.com");
  await openTasks(page, t);
  await expect(getButton(page, /^Fill the pastry case/)).toBeVisible();
  await capture("planning/day", { height: 1250 });

  await getButton(page, t("taskPlanning.filter.anyStatus")).click();
  await capture("planning/day-status-filter");
  await getRadio(page, t("tasks.status.skipped")).click();
  await getButton(page, t("taskPlanning.filter.everyone")).click();
  await getRadio(page, /Rūta Kazlauskaitė/).click();
  await capture("planning/day-no-matches");

  await getButton(page, t("taskPlanning.skipDay.label")).click();
  await page.getByLabel(t("common.reason")).fill("Closed for a private event");
  await capture("planning/day-skip");
  await getButton(page, t("taskPlanning.skipDay.confirm")).click();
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
    getButton(page, t("taskPlanning.templates.menu", { title })).click();
  await signIn("manager@example.com");
  await openTasks(page, t);
  await getRadio(page, t("taskPlanning.panes.templates")).click();
  await openMenu("Close the till");
  await capture("planning/template-menu");
  await getButton(page, t("taskPlanning.templates.pause.label")).click();
  await expect(page.getByText(t("taskPlanning.templates.paused"), { exact: true })).toBeVisible();
  await capture("planning/templates", { height: 1400 });

  await openMenu("Deep-clean the oven");
  await getButton(page, t("taskPlanning.templates.archive.hint")).click();
  await expect(page.getByText(t("taskPlanning.templates.archive.result"))).toBeVisible();
  await getButton(page, t("taskPlanning.archive.title")).click();
  await expect(getButton(page, /^Deep-clean the oven/)).toBeVisible();
  await capture("planning/templates-archived");
});

test("the task editor", async ({ page, t, signIn, capture }) => {
  await signIn("manager@example.com");
  await openTasks(page, t);
  await getButton(page, t("tasks.today.addTask")).click();
  await getButton(page, t("taskPlanning.editor.save")).click();
  await capture("planning/editor-errors");

  await page.getByLabel(t("taskPlanning.editor.title")).fill("Deep-clean the grinder");
  await getButton(page, t("taskPlanning.assignee.title")).click();
  await capture("planning/editor-assignee");
  await getRadio(page, /^Barista/).click();
  await getButton(page, t("tasks.detail.checklist")).click();
  await capture("planning/editor-checklist");
  await getRadio(page, /^Oven care/).click();
  await page.getByRole("switch", { name: t("taskPlanning.editor.photoRequired") }).click();
  await getRadio(page, t("taskPlanning.repeat.weekly")).click();
  await page.getByRole("checkbox", { name: /Thursday|Ketvirtadienis/ }).click();
  await capture("planning/editor", { height: 1000 });

  await getRadio(page, t("taskPlanning.repeat.daily")).click();
  await getButton(page, t("taskPlanning.assignee.title")).click();
  await getRadio(page, /Milk fridge/).click();
  await getButton(page, t("taskPlanning.editor.dueTime")).click();
  await page.getByTestId("hour-07").click();
  await getButton(page, t("common.done")).click();
  await capture("planning/editor-warnings", { height: 1150 });

  await getRadio(page, t("taskPlanning.repeat.monthly")).click();
  await getButton(page, t("taskPlanning.repeat.monthDay")).click();
  await capture("planning/editor-month-day");
});

test("the checklist library", async ({ page, t, signIn, capture }) => {
  await signIn("manager@example.com");
  await openChecklists(page, t);
  await expect(getButton(page, /^Closing the till/)).toBeVisible();
  await capture("planning/checklists");
  await getButton(page, t("checklists.deletion.label", { name: "Oven care" })).click();
  await capture("planning/checklist-in-use");
  await getButton(page, t("common.cancel")).click();
  await getButton(page, t("checklists.create")).click();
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
  await getButton(page, /^Closing the till/).click();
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
  const owner = await server.signIn("nida@example.com", "Nida Šimkutė");
  await owner.post("/businesses", {
    id: crypto.randomUUID(),
    name: "Nida's",
    locationName: "Old Town café",
    timezone: "Europe/Vilnius",
    language: "en",
  });
  await signIn("nida@example.com");
  await openTasks(page, t);
  await expect(page.getByText(t("taskPlanning.firstTask.title"))).toBeVisible();
  await capture("planning/first-task");
  await openChecklists(page, t);
  await expect(page.getByText(t("checklists.emptyTitle"))).toBeVisible();
  await capture("planning/checklists-empty");
});
