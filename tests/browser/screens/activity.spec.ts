import { expect, test } from "../support";
import { openTab, tap } from "../support/navigation";

test("Activity, unread and read", async ({ page, t, signIn, capture }) => {
  await signIn("manager@example.com");
  await tap(page, t("notifications.title"));
  await expect(page.getByText(t("notifications.new")).first()).toBeVisible();
  await capture("activity/unread");
  await tap(page, new RegExp(t("notifications.permission.title")));
  await tap(page, t("notifications.markAllRead"));
  await expect(page.getByText(t("notifications.permission.title"))).toBeHidden();
  await capture("activity/read");
});

test("Activity while loading, failed and empty", async ({ page, t, signIn, network, capture }) => {
  await network.fail(/\/notifications$/);
  await signIn("staff@example.com");
  await tap(page, t("notifications.title"));
  await expect(page.getByText(t("common.errorState.title"))).toBeVisible();
  await capture("activity/error");
  await network.hang(/\/notifications$/);
  await tap(page, t("common.retry"));
  await capture("activity/loading");
  await network.restore();
  await network.respond(/\/notifications$/, { items: [], nextCursor: null });
  await page.reload();
  await tap(page, t("notifications.title"));
  await expect(page.getByText(t("notifications.emptyTitle"))).toBeVisible();
  await capture("activity/empty");
});

test("unsent changes", async ({ page, t, signIn, device, network, capture }) => {
  await signIn("staff@example.com");
  await expect(page.getByText("Empty the floor robot").first()).toBeVisible();
  await device.setOnline(false);
  await page.getByRole("checkbox", { name: /Empty the floor robot/ }).click();
  await tap(page, t("offlineQueue.banner.offlinePending", { count: 1 }));
  await capture("unsent-changes/pending");

  await network.fail("/tasks", { method: "POST", status: 404, code: "not_found" });
  await device.setOnline(true);
  await expect(page.getByText(t("errors.not_found")).last()).toBeVisible();
  await capture("unsent-changes/rejected");
  await tap(page, t("common.back"));
  await openTab(page, t("navigation.tabs.More"));
  await tap(page, t("auth.signOut.action"));
  await capture("unsent-changes/sign-out-warning");
  await tap(page, t("common.cancel"));

  await network.restore();
  await tap(page, t("offlineQueue.banner.rejected", { count: 1 }));
  await tap(page, t("common.retry"));
  await expect(page.getByText(t("offlineQueue.emptyTitle"))).toBeVisible();
  await capture("unsent-changes/empty");
});
