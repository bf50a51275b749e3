import { expect, test } from "../support";
import { openFromMore, pickLocation } from "../support/navigation";

test("a reply is translated after a failure", async ({ page, t, signIn, network, capture }) => {
  await signIn("staff@example.com");
  await openFromMore(page, t, "ask");
  await page.getByRole("button", { name: t("translation.translate") }).click();
  await capture("translation/choose-language");

  await network.fail("/translations", { method: "POST", status: 503, code: "translation_failed" });
  await page.getByRole("button", { name: "Українська" }).click();
  await expect(page.getByText(t("translation.failed"))).toBeVisible();
  await capture("translation/failed");

  await network.restore();
  await page.getByRole("button", { name: t("common.retry") }).click();
  await expect(page.getByText(/у коморі/)).toBeVisible();
  await capture("translation/translated");
});

test("Settings offers a machine-translated interface", async ({ page, t, signIn, capture }) => {
  await signIn("oleh@example.com");
  await openFromMore(page, t, "settings");
  await page.getByRole("button", { name: t("settings.language") }).click();
  await capture("translation/interface-languages");

  await page.getByRole("radio", { name: "Українська" }).click();
  await expect(page.getByText("Мова").first()).toBeVisible();
  await capture("translation/interface");
});

test("Location settings chooses the languages", async ({ page, t, signIn, capture }) => {
  await signIn("owner@example.com");
  await pickLocation(page);
  await openFromMore(page, t, "locationSettings");
  await page.getByRole("button", { name: t("translation.location.title") }).click();
  await expect(page.getByRole("checkbox", { name: "Polski" })).toBeVisible();
  await capture("translation/location-languages");
});

test("Location settings says what is needed", async ({ page, t, signIn, network, capture }) => {
  await network.respond("/translations/settings", { isAvailable: false, languages: [] });
  await signIn("owner@example.com");
  await pickLocation(page);
  await openFromMore(page, t, "locationSettings");
  await expect(page.getByText(t("translation.location.unavailable"))).toBeVisible();
  await capture("translation/no-engine", { height: 1500 });
});
