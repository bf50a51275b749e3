import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

import { addMember } from "@/tests/support/business";

import { expect, test } from "../support";
import { openFromMore } from "../support/navigation";

const openAsk = (page: Page, t: TFunction) => openFromMore(page, t, "ask");
const openInbox = (page: Page, t: TFunction) => openFromMore(page, t, "questions");

async function askQuestion(page: Page, t: TFunction, text: string) {
  const field = page.getByLabel(t("questions.ask.placeholder"));
  await field.fill(text);
  await page.getByRole("button", { name: t("questions.ask.send") }).click();
  await expect(field).toHaveValue("");
}

test("Ask answers and escalates", async ({ page, t, language, server, signIn, capture }) => {
  await addMember(server, await server.signIn("manager@example.com"), "nida@example.com", "staff");
  await signIn("nida@example.com");
  await openAsk(page, t);
  await expect(page.getByText(t("questions.ask.emptyTitle"))).toBeVisible();
  await capture("questions/ask-empty");

  await askQuestion(
    page,
    t,
    language === "lt" ? "Kaip uždaryti kasą?" : "How do I close the till?",
  );
  await askQuestion(
    page,
    t,
    language === "lt" ? "Ar galima atsivesti šunį?" : "Can I bring my dog?",
  );
  await expect(page.getByText(t("questions.escalated.notCoveredTitle"))).toBeInViewport();
  await capture("questions/ask");

  await askQuestion(
    page,
    t,
    language === "lt" ? "Kokia kavos be kofeino porcija?" : "Dose for decaf?",
  );
  await capture("questions/ask-table");
  await askQuestion(page, t, "Ar reikia kvito grąžinant pinigus?");
  await capture("questions/ask-machine-translation");
  await askQuestion(
    page,
    t,
    language === "lt" ? "Kaip išvalyti kavamalę?" : "How do I clean the grinder?",
  );
  await capture("questions/ask-related");
});

test("Ask shows earlier questions", async ({ page, t, signIn, capture }) => {
  await signIn("staff@example.com");
  await openAsk(page, t);
  await expect(page.getByText(t("questions.answer.heading"))).toBeVisible();
  await capture("questions/ask-history");

  await signIn("egle@example.com");
  await openAsk(page, t);
  await expect(page.getByText(t("questions.answer.heading"))).toBeVisible();
  await capture("questions/ask-untranslated");
});

test("Ask keeps a question that was not sent", async ({ page, t, signIn, device, capture }) => {
  await signIn("staff@example.com");
  await openAsk(page, t);
  await expect(page.getByText(t("questions.answer.heading"))).toBeVisible();
  await device.setOnline(false);
  await page.getByLabel(t("questions.ask.placeholder")).fill("Where is the spare key?");
  await page.getByRole("button", { name: t("questions.ask.send") }).click();
  await expect(page.getByText(t("errors.offline"))).toBeVisible();
  await capture("questions/ask-offline");
});

test("Ask shows a failed load", async ({ page, t, signIn, network, capture }) => {
  await network.fail("/questions");
  await signIn("staff@example.com");
  await openAsk(page, t);
  await expect(page.getByRole("button", { name: t("common.retry") })).toBeVisible();
  await capture("questions/ask-error");
});

test("a manager replies from the inbox", async ({ page, t, signIn, capture }) => {
  await signIn("manager@example.com");
  await openInbox(page, t);
  await expect(page.getByText(t("questions.inbox.translationRequests"))).toBeVisible();
  await capture("questions/inbox");

  await page.getByRole("button", { name: /vakarykščių/ }).click();
  await page.getByLabel(t("questions.reply.label")).fill("Taip, po uždarymo, iki dviejų.");
  await capture("questions/reply");
  await page.getByRole("button", { name: t("questions.reply.send") }).click();
  await expect(page.getByText(t("questions.reply.saveHint"))).toBeVisible();
  await capture("questions/replied");

  await page
    .getByRole("button", { name: t("common.back") })
    .last()
    .click();
  await page.getByRole("radio", { name: t("questions.inbox.resolved.tab"), exact: true }).click();
  await expect(page.getByRole("button", { name: /park my bike/ })).toBeVisible();
  await capture("questions/inbox-replied");
});

test("the inbox is empty", async ({ page, t, signIn, capture }) => {
  await signIn("lina@example.com");
  await openInbox(page, t);
  await expect(page.getByText(t("questions.inbox.escalated.emptyTitle"))).toBeVisible();
  await capture("questions/inbox-empty");
});

test("the inbox is loading", async ({ page, t, signIn, network, capture }) => {
  await network.hang("/questions");
  await signIn("manager@example.com");
  await openInbox(page, t);
  await expect(page.getByRole("radio").first()).toBeVisible();
  await capture("questions/inbox-loading");
});
