import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

import { createBusiness, createInvite } from "@/tests/support/business";

import { expect, test } from "../support";
import { openTab, pickLocation, tap } from "../support/navigation";

async function openMembers(page: Page, t: TFunction) {
  await openTab(page, t("navigation.tabs.Team"));
  await tap(page, t("team.members"), "radio");
}

test("members, search and equipment", async ({ page, t, signIn, capture }) => {
  await signIn("manager@example.com");
  await openMembers(page, t);
  await expect(page.getByText("ieva@example.com")).toBeVisible();
  await capture("team/members", { height: 1400 });

  await page.getByPlaceholder(t("team.list.search")).fill("cleaner");
  await capture("team/search");
  await page.getByPlaceholder(t("team.list.search")).fill("freezer");
  await tap(page, /^Freezer/);
  await capture("team/equipment-detail");
  await tap(page, new RegExp(t("team.member.limits")));
  await capture("team/equipment-editor");
  await page.getByRole("textbox", { name: t("team.machine.maximum") }).fill("-30");
  await tap(page, t("common.save"));
  await expect(page.getByText(t("team.machine.limitOrder"))).toBeVisible();
  await capture("team/equipment-editor-error");
});

test("an owner manages a member", async ({ page, t, signIn, capture }) => {
  await signIn("owner@example.com");
  await pickLocation(page);
  await openMembers(page, t);
  await tap(page, /Jonas Petraitis/);
  await expect(page.getByText("jonas@example.com")).toBeVisible();
  await capture("team/member-detail");

  await tap(page, new RegExp(`^${t("team.role")} ${t("common.roles.staff")}`));
  await tap(page, new RegExp(`^${t("common.roles.owner")}`), "radio");
  await capture("team/role-sheet");
  await tap(page, t("common.cancel"));
  await tap(page, new RegExp(`^${t("team.roleTags.title")}`));
  await capture("team/role-tags-sheet");
  await tap(page, t("common.close"));
  await tap(page, t("team.member.deactivate"));
  await capture("team/deactivate-sheet");
});

test("a deactivated member's tasks", async ({ page, t, signIn, capture }) => {
  await signIn("manager@example.com");
  await openMembers(page, t);
  await tap(page, /Eglė Vaitkutė/);
  await tap(page, t("team.member.deactivate"));
  await tap(page.getByRole("dialog"), t("team.member.deactivate"));
  await expect(page.getByText(t("team.member.unassignedTitle"))).toBeVisible();
  await capture("team/member-deactivated");
});

test("a new business invites its first person", async ({ page, t, server, signIn, capture }) => {
  await createBusiness(await server.signIn("nida@example.com", "Nida Šimkutė"));
  await signIn("nida@example.com");
  await openTab(page, t("navigation.tabs.Team"));
  await expect(page.getByText(t("team.list.emptyTitle"))).toBeVisible();
  await capture("team/empty");

  await tap(page, t("team.add.title"));
  await capture("team/add-sheet");
  await tap(page, new RegExp(t("team.add.person")));
  await capture("team/invite-editor");
  await tap(page, t("team.invite.by.code"), "radio");
  await page.getByRole("textbox", { name: t("team.roleTags.newTag") }).fill("Baker");
  await tap(page, t("team.invite.createCode"));
  await expect(page.getByText(t("team.invite.anyone"))).toBeVisible();
  await capture("team/invite");
});

test("an expired invite on a full plan", async ({ page, t, server, signIn, network, capture }) => {
  await server.setClock("2027-01-17T06:52:00Z");
  await network.respond(/\/usage$/, { plan: "free", staffLimit: 10, activePeopleCount: 10 });
  await signIn("manager@example.com");
  await openMembers(page, t);
  await expect(page.getByText(t("plans.limitTitle"))).toBeVisible();
  await capture("team/plan-limit", { height: 1000 });
  await tap(page, /ieva@example.com/);
  await capture("team/invite-expired");
});

test("members while loading and after a failure", async ({ page, t, signIn, network, capture }) => {
  await network.hang("/members");
  await signIn("manager@example.com");
  await openMembers(page, t);
  await capture("team/loading");

  await network.fail("/members");
  await page.reload();
  await openMembers(page, t);
  await expect(page.getByRole("button", { name: t("common.retry") })).toBeVisible();
  await capture("team/error");
});

test("joining with a code", async ({ page, t, server, signIn, capture }) => {
  const { code } = await createInvite(await server.signIn("manager@example.com"));
  await signIn("nida@example.com", { name: "Nida Šimkutė" });
  await tap(page, new RegExp(t("auth.welcome.join")));
  await capture("join/empty");

  const field = page.getByRole("textbox", { name: t("team.invite.code") });
  await field.fill("AAAA BBBB");
  await tap(page, t("common.continue"));
  await expect(page.getByText(t("errors.invite_not_found"))).toBeVisible();
  await capture("join/wrong-code");
  await field.fill(code);
  await tap(page, t("common.continue"));
  await expect(page.getByText("Linden Coffee")).toBeVisible();
  await capture("join/preview");
});
