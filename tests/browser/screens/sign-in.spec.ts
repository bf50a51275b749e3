import { expect, test } from "../support";
import { openTab, pickLocation, tap } from "../support/navigation";

test("a new owner signs in and creates a business", async ({
  page,
  t,
  openApp,
  server,
  capture,
}) => {
  await openApp();
  await page.getByRole("textbox", { name: t("auth.email") }).fill("nida@example.com");
  await capture("sign-in/email");
  await tap(page, t("auth.sendCode"));

  const codeField = page.getByRole("textbox", { name: t("auth.code.label") });
  await expect(codeField).toBeVisible();
  const code = await server.getSignInCode("nida@example.com");
  await codeField.fill(code === "000000" ? "111111" : "000000");
  await expect(page.getByText(t("errors.invalid_code"))).toBeVisible();
  await capture("sign-in/wrong-code");
  await codeField.fill(code);

  await page.getByRole("textbox", { name: t("auth.name.label") }).fill("Nida Šimkutė");
  await capture("sign-in/name");
  await tap(page, t("common.continue"));
  await expect(page.getByText(t("auth.welcome.firstTitle"))).toBeVisible();
  await capture("sign-in/welcome");

  await tap(page, new RegExp(t("auth.welcome.create")));
  await tap(page, t("auth.createBusiness.action"));
  await expect(page.getByText(t("common.validation.required"))).toHaveCount(2);
  await capture("sign-in/create-business-errors");
  await page.getByRole("textbox", { name: t("auth.createBusiness.name") }).fill("Birch Bakery");
  await page.getByRole("textbox", { name: t("auth.createBusiness.locationName") }).fill("Užupis");
  await tap(page, new RegExp(t("auth.createBusiness.timezone")));
  await page.getByPlaceholder(t("common.search")).fill("europe v");
  await capture("sign-in/time-zone");
  await tap(page, /Europe\/Vilnius/, "radio");
  await capture("sign-in/create-business");
});

test("the server cannot send the code", async ({ page, t, openApp, network, capture }) => {
  await network.fail("/auth/code", { status: 503, code: "mail_unavailable" });
  await openApp();
  await page.getByRole("textbox", { name: t("auth.email") }).fill("nida@example.com");
  await tap(page, t("auth.sendCode"));
  await expect(page.getByText(t("auth.unreachable"))).toBeVisible();
  await capture("sign-in/unreachable");
});

test("an owner picks a location and opens More", async ({ page, t, signIn, capture }) => {
  await signIn("owner@example.com");
  await expect(page.getByText(t("auth.welcome.pickerTitle"))).toBeVisible();
  await capture("navigation/location-picker");
  await pickLocation(page);
  await openTab(page, t("navigation.tabs.More"));
  await capture("navigation/more-owner");
  await tap(page, t("common.switchLocation", { name: "Old Town café" }));
  await capture("navigation/location-switcher");
});

test("staff open More and sign out", async ({ page, t, signIn, capture }) => {
  await signIn("staff@example.com");
  await openTab(page, t("navigation.tabs.More"));
  await capture("navigation/more-staff");
  await tap(page, t("auth.signOut.action"));
  await capture("navigation/sign-out");
});
