import { expect } from "../support";
import { findComment, getTimeline, longPress, test } from "../support/thread";

test("a thread, offline and with a mention", async ({
  page,
  t,
  device,
  capture,
  findThread,
  openThread,
  composer,
}) => {
  await openThread(await findThread());
  await expect(findComment(page, "Got it, thanks.")).toBeVisible();
  await capture("comments/thread");

  await longPress(getTimeline(page).getByText("new beans today"));
  await page.getByRole("button", { name: t("comments.actions.reply") }).click();
  await expect(composer).toBeFocused();
  await composer.pressSequentially("Is 18 g still right @Ma");
  await expect(page.getByRole("button", { name: /Marta Balčiūnė/ }).last()).toBeVisible();
  await capture("comments/mention", { height: 560 });

  await page
    .getByRole("button", { name: /Marta Balčiūnė/ })
    .last()
    .click();
  await composer.pressSequentially("?");
  await expect(composer).toHaveValue("Is 18 g still right @Marta ?");
  await device.setOnline(false);
  await page.getByRole("button", { name: t("common.send"), exact: true }).click();
  await expect(page.getByText(t("comments.delivery.waiting"))).toBeInViewport();
  await capture("comments/offline");
});

test("actions, reactions and editing", async ({
  page,
  t,
  capture,
  findThread,
  openThread,
  composer,
}) => {
  await openThread(await findThread());
  await longPress(page.getByRole("checkbox", { name: t("comments.reactions.like") }));
  await expect(page.getByRole("heading", { name: t("comments.reactions.title") })).toBeVisible();
  await capture("comments/reactions");
  await page.getByRole("button", { name: t("common.close") }).click();
  await expect(page.getByRole("dialog")).toHaveCount(0);

  await longPress(findComment(page, "Got it, thanks."));
  await expect(page.getByRole("button", { name: t("common.copy") })).toBeVisible();
  await capture("comments/menu");
  await page.getByRole("button", { name: t("common.edit") }).click();
  await expect(composer).toHaveValue("Got it, thanks.");
  await composer.fill("Much too long. ".repeat(134));
  await capture("comments/editing-too-long");
});

test("photos", async ({ page, t, device, capture, findThread, openThread, composer }) => {
  await openThread(await findThread());
  await device.setNextPhotos(["counter", "fridge-shelf", "coffee-machine"]);
  await page.getByRole("button", { name: t("comments.composer.addPhoto") }).click();
  await page.getByRole("button", { name: t("media.chooseFromLibrary") }).click();
  await composer.fill("All set.\nManual: https://example.com/grinder");
  await page.getByRole("checkbox", { name: t("comments.handover.toggle") }).click();
  await capture("comments/draft-photos");

  await page.getByRole("button", { name: t("common.send"), exact: true }).click();
  await expect(page.getByText(t("comments.handover.marked"))).toBeInViewport();
  await capture("comments/photos");

  await page.getByRole("button", { name: t("media.openPhoto", { number: 2, total: 3 }) }).click();
  await expect(page.getByText("2 / 3")).toBeVisible();
  await capture("comments/viewer");
  const photo = page.getByRole("img", { name: t("media.photoNumber", { number: 2, total: 3 }) });
  await page.mouse.dblclick(195, 420, { delay: 30 });
  await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(900);
});

test("a refused camera", async ({ page, t, device, capture, findThread, openThread }) => {
  await device.setPermission("camera", "blocked");
  await openThread(await findThread());
  await page.getByRole("button", { name: t("comments.composer.addPhoto") }).click();
  await page.getByRole("button", { name: t("media.takePhoto") }).click();
  await expect(page.getByText(t("media.permission.title"))).toBeVisible();
  await capture("comments/camera-blocked");
});

test("a handover on an empty thread", async ({ page, t, capture, findThread, openThread }) => {
  await openThread(await findThread("Close the till"));
  await expect(page.getByText(t("comments.empty.title"))).toBeVisible();
  await capture("comments/handover");
});

test("a rejected comment", async ({
  page,
  t,
  network,
  capture,
  findThread,
  openThread,
  composer,
}) => {
  await openThread(await findThread("Sanitize the counters"));
  await network.fail(/comments$/, { method: "POST", status: 422, code: "media_not_found" });
  await composer.fill("The spray is nearly empty.");
  await page.getByRole("button", { name: t("common.send"), exact: true }).click();
  await expect(getTimeline(page).getByRole("button", { name: t("common.retry") })).toBeVisible();
  await capture("comments/rejected");
});

test("loading, a failure and no access", async ({
  page,
  t,
  network,
  capture,
  findThread,
  openThread,
}) => {
  const thread = await findThread();
  await network.hang(/comments/);
  await openThread(thread);
  await expect(page.getByRole("progressbar", { name: t("common.loading") }).last()).toBeVisible();
  await capture("comments/loading");
  await network.restore();

  await network.fail(/comments/);
  await openThread(thread);
  await expect(page.getByText(t("common.errorState.title"))).toBeVisible();
  await capture("comments/error");
  await network.restore();

  await openThread(thread, "tomas@example.com");
  await expect(page.getByText(t("common.noAccess.title"))).toBeVisible();
  await capture("comments/no-access");
});

test("Task detail leads to the composer, and the end stays in view as the keyboard opens", async ({
  page,
  t,
  signIn,
  capture,
  composer,
}) => {
  await signIn("staff@example.com");
  await page.getByText("Open the espresso bar").click();
  await expect(page.getByText(t("comments.openAll", { count: 4 }))).toBeVisible();
  await capture("comments/task-section", { height: 1000 });

  await page.getByRole("button", { name: t("comments.composer.label") }).click();
  await expect(composer).toBeFocused();
  await expect(findComment(page, "Got it, thanks.")).toBeVisible();
  for (let height = 800; height >= 400; height -= 50) {
    await page.setViewportSize({ width: 390, height });
  }
  await expect(findComment(page, "Got it, thanks.")).toBeInViewport({ ratio: 1 });
});

test("a swipe starts a reply", async ({ page, t, findThread, openThread }) => {
  await openThread(await findThread());
  await findComment(page, "Got it, thanks.").hover();
  const { y } = (await findComment(page, "Got it, thanks.").boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(40, y + 11, { steps: 10 });
  await page.mouse.up();
  await expect(
    page.getByRole("button", { name: t("comments.composer.cancelReply") }),
  ).toBeVisible();
});

test("a translated comment", async ({ page, t, capture, findThread, openThread }) => {
  await openThread(await findThread("Fill the pastry case"), "manager@example.com");
  await longPress(findComment(page, "Ar užsakyti papildomai rytojui?"));
  await page.getByRole("button", { name: t("translation.translate") }).click();
  await expect(page.getByText(t("translation.machineTranslation"))).toBeVisible();
  await capture("comments/translated");
});
