import type { Locator, Page } from "@playwright/test";

import { findDemoThread } from "@/tests/support/demo-thread";
import type { Api } from "@/tests/support/server-api";

import { expect, test as baseTest } from "../support";

type DemoThread = Awaited<ReturnType<typeof findDemoThread>>;

const test = baseTest.extend<{
  /** The thread as Marta, a manager, reaches it through the API. */
  findThread: (title?: string) => Promise<DemoThread>;
  openThread: (thread: DemoThread, email?: string) => Promise<void>;
  composer: Locator;
}>({
  findThread: ({ server, page: _page }, use) =>
    use(async (title) => findDemoThread(await server.signIn("manager@example.com"), title)),
  composer: ({ page, t }, use) =>
    use(page.getByRole("textbox", { name: t("comments.composer.label") })),
  openThread: ({ page, signIn, device }, use) =>
    use(async (thread, email = "staff@example.com") => {
      await signIn(email);
      await expect(page.getByRole("tab").first()).toBeVisible();
      await device.tapPush(thread.push);
    }),
});

const getTimeline = (page: Page) => page.getByTestId("timeline");
const findComment = (page: Page, text: string) =>
  getTimeline(page).getByText(text, { exact: true }).last();
const longPress = (locator: Locator) => locator.click({ delay: 700 });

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

test.describe("a long thread", () => {
  test("opens at the first unread comment, also from the cache", async ({
    page,
    t,
    signIn,
    device,
    capture,
    findThread,
  }) => {
    const thread = await findThread("Check the milk delivery");
    await thread.post("Cached");
    const ruta = await signIn("staff@example.com");
    await page.getByText("Check the milk delivery").click();
    await expect(page.getByText("Cached")).toBeVisible();
    await device.setOnline(false);
    const [cached] = (await thread.load()).items;
    await ruta.put(`/tasks/${thread.taskId}/read-marker`, { commentId: cached!.id });
    for (let index = 0; index < 45; index++) await thread.post(`Note ${index}`);
    await device.tapPush(thread.push);
    await expect(findComment(page, "Cached")).toBeVisible();
    await device.setOnline(true);

    await expect(page.getByRole("button", { name: /^\d+ (new|nauj)/ })).toBeVisible();
    await expect(
      page.getByRole("heading", { name: t("comments.new"), exact: true }),
    ).toBeInViewport();
    await capture("comments/unread");
  });

  async function createLongThread(thread: DemoThread, reader: Api) {
    const first = await thread.post("Note 0");
    for (let index = 1; index < 130; index++) await thread.post(`Note ${index}`);
    const last = await thread.post("See above", { replyToId: first.id });
    await reader.put(`/tasks/${thread.taskId}/read-marker`, { commentId: last.id });
    return thread;
  }

  test("keeps its position while comments arrive and older pages load", async ({
    page,
    t,
    server,
    network,
    capture,
    findThread,
    openThread,
  }) => {
    const thread = await createLongThread(
      await findThread(),
      await server.signIn("staff@example.com"),
    );
    await network.hang(/cursor=/);
    await openThread(thread);
    await expect(findComment(page, "See above")).toBeInViewport();
    const followed = await thread.post("Followed");
    await expect(findComment(page, "Followed")).toBeInViewport();
    await expect
      .poll(async () => (await thread.load()).readers.map((reader) => reader.readSequence))
      .toContain(followed.sequence);

    await getTimeline(page).hover();
    await page.mouse.wheel(0, -700);
    await expect(page.getByRole("button", { name: t("comments.jumpToLatest") })).toBeVisible();
    const anchor = findComment(page, "Note 95");
    await expect(anchor).toBeInViewport();
    await capture("comments/scrolled-up");
    const top = (await anchor.boundingBox())?.y;

    await network.restore();
    await thread.post("Not followed");
    const newButton = page.getByRole("button", { name: t("comments.newComments", { count: 1 }) });
    await expect(newButton).toBeVisible();
    expect((await anchor.boundingBox())?.y).toBe(top);
    await capture("comments/new-comments");
    await newButton.click();
    await expect(findComment(page, "Not followed")).toBeInViewport();
  });

  test("a quote scrolls to an original on an older page", async ({
    page,
    t,
    composer,
    server,
    capture,
    findThread,
    openThread,
  }) => {
    await openThread(
      await createLongThread(await findThread(), await server.signIn("staff@example.com")),
    );
    await page.getByRole("button", { name: /Note 0/ }).click();
    await expect(findComment(page, "Note 0")).toBeInViewport();
    await capture("comments/quote-revealed");

    await composer.fill("Back at the end");
    await page.getByRole("button", { name: t("common.send"), exact: true }).click();
    await expect(findComment(page, "Back at the end")).toBeInViewport();
  });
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
