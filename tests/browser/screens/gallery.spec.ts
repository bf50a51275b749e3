import { expect, test } from "../support";

test.beforeEach(async ({ page, openApp, language }) => {
  await openApp({ showsGallery: true });
  if (language === "lt") await page.getByRole("button", { name: "Switch language" }).click();
});

test("gallery pages", async ({ page, capture }) => {
  for (const name of ["Cards", "Rows", "Controls", "Forms", "States"]) {
    await page.getByRole("radio", { name }).click();
    await capture(`gallery/${name.toLowerCase()}`, { height: name === "States" ? 2100 : 1400 });
  }
});

test("gallery sheets and toast", async ({ page, capture, t }) => {
  await page.getByRole("radio", { name: "Sheets" }).click();

  for (const kind of ["Action", "Option", "Confirm", "Reason"]) {
    await page.getByRole("button", { name: `${kind}Sheet` }).click();
    await expect(page.getByRole("dialog")).toBeVisible();
    await capture(`gallery/${kind.toLowerCase()}-sheet`);
    await page.getByRole("button", { name: t("common.close") }).click();
    await expect(page.getByRole("button", { name: t("common.close") })).toBeHidden();
  }

  await page.getByRole("button", { name: "Success toast" }).click();
  await expect(page.getByRole("alert")).toContainText("Task completed");
  await capture("gallery/toast");
});
