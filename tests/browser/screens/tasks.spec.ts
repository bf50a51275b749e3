import type { Page } from "@playwright/test";

import { createUnpinnedBusiness } from "@/tests/support/business";
import { signInManager } from "@/tests/support/member";

import { expect, test } from "../support";

const ESPRESSO_BAR = "Open the espresso bar";

function openTask(page: Page, title: string) {
  return page.getByRole("button", { name: new RegExp(`^${title}`) }).click();
}

test("Today", async ({ page, t, signIn, capture }) => {
  await signIn("staff@example.com");
  await expect(page.getByText(ESPRESSO_BAR)).toBeVisible();
  await capture("tasks/today");

  await page.getByRole("button", { name: t("tasks.today.finished") }).click();
  await capture("tasks/today-finished", { height: 1200 });

  const title = "Empty the floor robot";
  await page.getByRole("checkbox", { name: t("tasks.completeNamed", { title }) }).click();
  await expect(page.getByRole("button", { name: t("common.undo") })).toBeVisible();
  await capture("tasks/today-undo");
});

test("Today for a manager", async ({ page, t, signIn, capture }) => {
  await signIn("manager@example.com");
  await expect(page.getByText(t("tasks.today.teamTasks"))).toBeVisible();
  await capture("tasks/today-manager");
});

test("Today at a new location", async ({ page, t, signIn, server, capture }) => {
  const owner = await createUnpinnedBusiness(server, "nida@example.com");
  await owner.createTemplate("Feed the starter", { assigneeRoleTag: "Baker" });
  await signIn("nida@example.com");
  await expect(page.getByText(t("locations.setup.title"))).toBeVisible();
  await capture("tasks/today-setup");
});

test("Today without tasks", async ({ page, t, signIn, network, capture }) => {
  await network.respond(/\/tasks(\?|$)/, { items: [], closedReason: null });
  await signIn("staff@example.com");
  await expect(page.getByText(t("tasks.today.emptyTitle"))).toBeVisible();
  await capture("tasks/today-empty");
});

test("Today on a skipped day", async ({ page, t, signIn, server, capture }) => {
  const { post, locationId } = await signInManager(server);
  await post("/tasks/skip-day", { locationId, day: "2027-01-11", reason: "No water" });
  await signIn("staff@example.com");
  await expect(page.getByText(t("tasks.closedDay"))).toBeVisible();
  await capture("tasks/today-skipped");
});

test("Today while loading", async ({ page, t, signIn, network, capture }) => {
  await network.hang("/tasks");
  await signIn("staff@example.com");
  await expect(page.getByLabel(t("common.loading")).last()).toBeVisible();
  await capture("tasks/today-loading");
});

test("Today after a failed load", async ({ page, t, signIn, network, capture }) => {
  await network.fail("/tasks");
  await signIn("staff@example.com");
  await expect(page.getByRole("button", { name: t("common.retry") })).toBeVisible();
  await capture("tasks/today-error");
});

test("doing a task", async ({ page, t, signIn, capture }) => {
  await signIn("staff@example.com");
  await openTask(page, ESPRESSO_BAR);
  const completeButton = page.getByRole("button", {
    name: t("tasks.detail.complete"),
    exact: true,
  });
  await expect(page.getByText("Dial in the grinder")).toBeVisible();
  await capture("tasks/detail-blocked");

  await completeButton.click({ force: true });
  await capture("tasks/detail-missing");

  await page.getByRole("checkbox", { name: /Dial in the grinder/ }).click();
  await page.getByRole("button", { name: t("tasks.proof.add") }).click();
  await page.getByRole("button", { name: t("media.takePhoto") }).click();
  await expect(page.getByRole("button", { name: t("tasks.proof.retake") })).toBeVisible();
  await capture("tasks/detail-ready");

  await completeButton.click();
  await expect(page.getByText(t("tasks.detail.doneOnTime"))).toBeVisible();
  await capture("tasks/detail-done");
});

test("a tap on the blocked button scrolls to what is missing", async ({ page, t, signIn }) => {
  await signIn("staff@example.com");
  await page.setViewportSize({ width: 320, height: 420 });
  await openTask(page, ESPRESSO_BAR);
  await page.getByRole("checkbox", { name: /Dial in the grinder/ }).click();
  await page.getByRole("heading", { name: ESPRESSO_BAR }).scrollIntoViewIfNeeded();
  await expect(page.getByText(t("tasks.proof.add"))).not.toBeInViewport();

  const completeButton = page.getByRole("button", {
    name: t("tasks.detail.complete"),
    exact: true,
  });
  await completeButton.click({ force: true });

  await expect(page.getByText(t("tasks.proof.add"))).toBeInViewport();
});

test("an overdue task offline", async ({ page, t, signIn, device, capture }) => {
  await signIn("staff@example.com");
  await expect(page.getByText(ESPRESSO_BAR)).toBeVisible();
  await device.setOnline(false);
  await openTask(page, "Check the milk delivery");
  await page.getByRole("button", { name: t("tasks.proof.add") }).click();
  await page.getByRole("button", { name: t("media.takePhoto") }).click();
  await expect(page.getByText(t("tasks.proof.waiting"))).toBeVisible();
  await capture("tasks/detail-offline");

  await page.getByRole("button", { name: t("tasks.detail.complete"), exact: true }).click();
  await expect(page.getByRole("button", { name: t("common.undo") })).toBeVisible();
  await capture("tasks/detail-late");

  await page.getByRole("button", { name: t("common.back") }).click();
  await page.getByRole("button", { name: t("tasks.today.finished") }).click();
  await capture("tasks/today-offline", { height: 1200 });
});

test("a refused change", async ({ page, t, signIn, network, capture }) => {
  await network.fail(/\/items\//, { status: 404, code: "task_item_not_found" });
  await signIn("staff@example.com");
  await openTask(page, "Close the till");
  await page.getByRole("checkbox", { name: /Count the cash/ }).click();
  await expect(page.getByText(t("errors.task_item_not_found"))).toBeVisible();
  await capture("tasks/detail-rejected");
});

test("a manager skips a task", async ({ page, t, signIn, capture }) => {
  await signIn("manager@example.com");
  await openTask(page, "Empty the floor robot");
  await page.getByRole("button", { name: t("common.moreActions") }).click();
  await capture("tasks/menu");

  await page.getByRole("button", { name: t("tasks.skip.label") }).click();
  await page.getByLabel(t("common.reason")).fill("The robot is away for repair");
  await capture("tasks/skip");

  await page.getByRole("button", { name: t("tasks.skip.label") }).click();
  await expect(page.getByText(t("tasks.skip.result"))).toBeVisible();
  await capture("tasks/detail-skipped");
});

test("earlier overdue tasks", async ({ page, t, signIn, capture }) => {
  await signIn("manager@example.com");
  await page.getByRole("button", { name: t("tasks.earlier.title") }).click();
  await expect(page.getByText("Check the fire exits")).toBeVisible();
  await capture("tasks/earlier");

  await openTask(page, "Check the fire exits");
  await expect(page.getByRole("button", { name: t("tasks.earlier.skipAll") })).toBeVisible();
  await capture("tasks/missed");
});

test("coming days", async ({ page, t, signIn, server, capture }) => {
  const manager = await signInManager(server);
  const title =
    "Take the empty syrup bottles and the cardboard to the recycling point behind the yard";
  await manager.createTemplate(title, {
    assigneeRoleTag: "Barista",
    startDate: "2027-01-12",
    dueTime: "07:00",
  });
  await signIn("staff@example.com");
  await page.getByRole("button", { name: t("tasks.coming.title") }).click();
  await expect(page.getByText(/^Take the empty/)).toBeVisible();
  await capture("tasks/coming");

  await openTask(page, ESPRESSO_BAR);
  await expect(page.getByText("Dial in the grinder")).toBeVisible();
  await capture("tasks/detail-future");
});
