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
});
