import { expect, test } from "./support";

test.describe("the preview in a wide window", () => {
  test.beforeEach(async ({ page, previewUrl, server }) => {
    await page.setViewportSize({ width: 1280, height: 900 });
    await page.goto(`${previewUrl}/?apiPort=${new URL(server.url).port}`);
  });

  test("a control changes the device inside the phone frame", async ({ page }) => {
    await page.getByRole("button", { name: "Offline" }).click();

    const phone = page.frameLocator("iframe").locator("body");
    await expect
      .poll(() => phone.evaluate(() => window.deviceControls?.getState().isOnline))
      .toBe(false);
  });

  test("a test login signs the phone in", async ({ page, t, server, language }) => {
    const manager = await server.signIn("manager@example.com");
    await manager.patch("/me", { locale: language });

    await page.getByRole("button", { name: "Manager, Old Town" }).click();

    await expect(
      page.frameLocator("iframe").getByRole("tab", { name: t("navigation.tabs.More") }),
    ).toBeVisible();
  });
});

test("a new install shows sign-in", async ({ page, t, openApp }) => {
  await openApp();

  await expect(page.getByRole("button", { name: t("auth.sendCode") })).toBeVisible();
});

test("the session and the device's state survive a restart", async ({
  page,
  t,
  signIn,
  device,
}) => {
  const moreTab = page.getByRole("tab", { name: t("navigation.tabs.More") });
  await signIn("staff@example.com");
  await expect(moreTab).toBeVisible();
  await device.setAccuracy(150);

  await page.reload();

  await expect(moreTab).toBeVisible();
  expect(await device.getState()).toMatchObject({ accuracyM: 150 });
});
