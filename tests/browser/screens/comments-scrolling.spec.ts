import type { Api } from "@/tests/support/server-api";

import { expect } from "../support";
import { type DemoThread, findComment, getTimeline, test } from "../support/thread";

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
