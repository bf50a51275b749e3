import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

import { createTextFile } from "@/dev/adapters/base64";
import { createBusiness } from "@/tests/support/business";
import { editProcedure } from "@/tests/support/handbook";

import { expect, test } from "../support";
import { clickButton, openTab } from "../support/navigation";

const IMPORT_WAIT_OPTIONS = { timeout: 40_000 };
const GRINDER = /Dialing in the grinder|Kavamalės derinimas/;

const openHandbook = (page: Page, t: TFunction) => openTab(page, t("handbook.title"));
const getBodyField = (page: Page, t: TFunction) =>
  page.getByRole("textbox", { name: t("handbook.editor.body") });

async function openEditor(page: Page, t: TFunction) {
  await openHandbook(page, t);
  await clickButton(page, t("handbook.list.add"));
}

test("staff search and read", async ({ page, t, signIn, capture }) => {
  await signIn("staff@example.com");
  await openHandbook(page, t);
  await expect(page.getByText(GRINDER)).toBeVisible();
  await capture("handbook/list-staff");

  const search = page.getByPlaceholder(t("handbook.list.search"));
  await search.fill("wifi");
  await expect(page.getByText(t("handbook.list.noMatchesTitle"))).toBeVisible();
  await capture("handbook/no-matches");
  await search.fill("espreso");
  await clickButton(page, GRINDER);
  await expect(page.getByRole("table")).toBeVisible();
  await capture("handbook/reader-staff");
});

test("the list loads, fails and is empty", async ({
  page,
  t,
  server,
  signIn,
  network,
  capture,
}) => {
  await createBusiness(await server.signIn("nida@example.com", "Nida Šimkutė"));
  await network.hang("/procedures");
  await signIn("nida@example.com");
  await openHandbook(page, t);
  await capture("handbook/loading");

  await network.restore();
  await network.fail("/procedures");
  await signIn("nida@example.com");
  await openHandbook(page, t);
  await expect(page.getByRole("button", { name: t("common.retry") })).toBeVisible();
  await capture("handbook/error");
  await network.restore();
  await clickButton(page, t("common.retry"));
  await expect(page.getByText(t("handbook.empty.manager.title"))).toBeVisible();
  await capture("handbook/empty");
});

test("a manager reviews a version", async ({ page, t, signIn, capture }) => {
  await signIn("manager@example.com");
  await openHandbook(page, t);
  await expect(page.getByText(t("handbook.list.outOfDate"))).toBeAttached();
  await capture("handbook/list-manager", { height: 1150 });
  await clickButton(page, /Receiving a milk delivery/);
  await expect(page.getByText(t("handbook.versions.hiddenFromStaff"))).toBeVisible();
  await capture("handbook/reader-manager");
  await clickButton(page, t("handbook.versions.hiddenFromStaff"));
  await expect(getBodyField(page, t)).toBeVisible();
  await capture("handbook/version-out-of-date");
});

test("a manager publishes a draft", async ({ page, t, signIn, capture }) => {
  await signIn("manager@example.com");
  await openHandbook(page, t);
  await clickButton(page, /Setting up the terrace/);
  await expect(page.getByText(t("handbook.reader.draftNotice"))).toBeVisible();
  await capture("handbook/reader-draft");
  await clickButton(page, t("handbook.publish"));
  await expect(page.getByText(t("handbook.versions.offer"))).toBeVisible();
  await capture("handbook/version-offer");
  await clickButton(page, t("handbook.versions.offers.missing"));
  await expect(getBodyField(page, t)).toBeVisible();
  await capture("handbook/version-new");
});

test("the editor formats and restores text", async ({ page, t, signIn, capture }) => {
  await signIn("manager@example.com");
  await openEditor(page, t);
  const body = getBodyField(page, t);
  await expect(body).toBeVisible();
  await capture("handbook/editor-new");

  await page.getByRole("textbox", { name: t("handbook.editor.title") }).fill("Descaling");
  await clickButton(page, t("handbook.formats.steps"));
  await page.keyboard.type("Unplug the kettle.\nRinse it ");
  await clickButton(page, t("handbook.formats.bold"));
  await page.keyboard.type("twice");
  await expect(body).toHaveValue("1. Unplug the kettle.\n2. Rinse it **twice**");

  await page.reload();
  await openEditor(page, t);
  await expect(page.getByText(t("handbook.editor.restored"))).toBeVisible();
  await capture("handbook/editor-restored");
  await page.getByRole("radio", { name: t("handbook.editor.preview") }).click();
  await capture("handbook/editor-preview");
});

test("a conflict shows both texts", async ({ page, t, server, signIn, capture }) => {
  await signIn("manager@example.com");
  await openHandbook(page, t);
  await clickButton(page, /Closing the till|Kasos uždarymas/);
  await clickButton(page, t("common.edit"));
  await getBodyField(page, t).fill("1. Print the Z report.\n2. Leave €120 in the drawer.");
  const bodyMarkdown = "1. Print the Z report.\n2. Leave €80 in the drawer.";
  await editProcedure(await server.signIn("owner@example.com"), "Closing the till", {
    bodyMarkdown,
  });
  await clickButton(page, t("handbook.editor.saveChanges"));
  await expect(page.getByText(t("handbook.conflict.title"))).toBeVisible();
  await capture("handbook/conflict");
});

test("a voice note becomes a draft", async ({ page, t, signIn, device, capture }) => {
  await device.setPermission("microphone", "denied");
  await device.setPermissionAnswer("microphone", "denied");
  await signIn("manager@example.com");
  await openEditor(page, t);
  await clickButton(page, t("handbook.voice.start"));
  await capture("handbook/voice-idle");
  await clickButton(page, t("handbook.voice.record"));
  await capture("handbook/voice-denied");
  await device.setPermissionAnswer("microphone", "granted");
  await clickButton(page, t("handbook.voice.allow"));
  await expect(page.getByRole("timer")).not.toContainText("0:00");
  await capture("handbook/voice-recording");
  await clickButton(page, t("handbook.voice.stop"));
  await capture("handbook/voice-recorded");
  await clickButton(page, t("handbook.voice.createDraft"));
  await expect(page.getByText(t("handbook.editor.editTitle"))).toBeVisible(IMPORT_WAIT_OPTIONS);
  await expect(getBodyField(page, t)).toBeVisible();
  await capture("handbook/voice-draft");
});

test("a document becomes a draft", async ({ page, t, signIn, device, network, capture }) => {
  await signIn("manager@example.com");
  await openEditor(page, t);
  await device.setNextDocument(createTextFile("Oven manual.pdf", "%PDF", "application/pdf"));
  await clickButton(page, t("handbook.document.start"));
  await expect(page.getByText(t("handbook.document.failed"))).toBeVisible(IMPORT_WAIT_OPTIONS);
  await capture("handbook/document-refused");

  await network.respond(/procedure-imports\/.+/, { status: "processing", progress: 0.4 });
  await clickButton(page, t("handbook.document.chooseAnother"));
  await expect(page.getByText(t("handbook.document.processing"))).toBeVisible();
  await capture("handbook/document-progress");
  await network.restore();
  await expect(page.getByText(t("handbook.notices.document.title"))).toBeVisible(
    IMPORT_WAIT_OPTIONS,
  );
  await capture("handbook/document-draft");
});
