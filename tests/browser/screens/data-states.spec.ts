import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

import { expect, test } from "../support";
import { openFromMore, openTab, tap } from "../support/navigation";

type DataScreen = {
  name: string;
  /** The request that loads the screen. */
  path: string | RegExp;
  /** Text that shows once the request has succeeded. */
  content: string;
  open: (page: Page, t: TFunction) => Promise<void>;
};

const DATA_SCREENS: DataScreen[] = [
  {
    name: "team/members",
    path: "/members",
    content: "ieva@example.com",
    async open(page, t) {
      await openTab(page, t("navigation.tabs.Team"));
      await tap(page, t("team.members"), "radio");
    },
  },
  {
    name: "shifts/attendance",
    path: "/shifts/attendance",
    content: "Jonas Petraitis",
    open: (page, t) => openTab(page, t("navigation.tabs.Team")),
  },
  {
    name: "handbook/list",
    path: "/procedures",
    content: "Setting up the terrace",
    open: (page, t) => openTab(page, t("navigation.tabs.Handbook")),
  },
  {
    name: "planning/checklists",
    path: "/checklists",
    content: "Oven care",
    open: (page, t) => openFromMore(page, t, "checklists"),
  },
  {
    name: "questions/inbox",
    path: /^\/questions\?/,
    content: "How do I descale the dishwasher?",
    open: (page, t) => openFromMore(page, t, "questions"),
  },
  {
    name: "reports/hours",
    path: "/reports/hours",
    content: "Tomas Stankus",
    open: (page, t) => openFromMore(page, t, "reports"),
  },
];

for (const { name, path, content, open } of DATA_SCREENS) {
  test(`${name} keeps its content offline`, async ({ page, t, signIn, device, capture }) => {
    await signIn("manager@example.com");
    await open(page, t);
    await expect(page.getByText(content).last()).toBeVisible();
    await device.setOnline(false);
    await expect(page.getByText(t("offlineQueue.banner.offline")).last()).toBeVisible();
    await expect(page.getByText(content).last()).toBeVisible();
    await capture(`${name}-offline`);
  });

  test(`${name} without access`, async ({ page, t, signIn, network, capture }) => {
    await network.fail(path, { status: 403, code: "forbidden" });
    await signIn("manager@example.com");
    await open(page, t);
    await expect(page.getByText(t("common.noAccess.title")).last()).toBeVisible();
    await capture(`${name}-no-access`);
  });
}

test("a screen first opened offline says so", async ({ page, t, signIn, device, capture }) => {
  await signIn("manager@example.com");
  await expect(page.getByText(t("tasks.today.teamTasks"))).toBeVisible();
  await device.setOnline(false);
  await openFromMore(page, t, "myHours");
  await expect(page.getByText(t("errors.offline"))).toBeVisible();
  await capture("shifts/my-hours-offline");
});
