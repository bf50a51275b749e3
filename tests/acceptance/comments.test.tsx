import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getStringAsync } from "expo-clipboard";
import { openBrowserAsync } from "expo-web-browser";

import * as commentActions from "@/lib/comments/actions";
import { createPhone, fillField, launchApp, press, setUpServer } from "@/tests/support/app";
import { findDemoThread } from "@/tests/support/demo-thread";
import { dropFirstResponse, waitForTextRemoval } from "@/tests/support/steps";
import { chooseAction, COMPOSER, openThread, sendComment } from "@/tests/support/thread-screen";

jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

const server = setUpServer();
const MARTAS_TEXT = "Engineer comes at 14:00. Use the right one.";

test("a conversation survives going offline and a restart, and each comment arrives once", async () => {
  const { marta, thread, controls, restartApp } = await openThread(server);
  await thread.post("How is the grind?");
  await chooseAction("How is the grind?", "Reply");
  await screen.findByRole("button", { name: "Cancel the reply" });
  await sendComment("A bit slow");
  await waitForTextRemoval("Sending…");

  controls.setOnline(false);
  await press("Add a photo");
  await press("Take a photo");
  await screen.findByRole("button", { name: "Remove photo 1" });
  await sendComment("Here is the puck");
  await sendComment("Shall I go coarser?");
  await thread.post("Send me a photo");
  await restartApp();
  expect(await screen.findAllByText("Waiting for a connection")).toHaveLength(2);

  controls.setOnline(true);
  await screen.findByText("Send me a photo");
  await waitForTextRemoval(/Waiting for a connection|Sending…|Uploading/);
  const comments = (await thread.load()).items.slice(4);
  expect(comments).toMatchObject([
    { text: "How is the grind?" },
    { text: "A bit slow", replyTo: { text: "How is the grind?" } },
    { text: "Send me a photo" },
    { text: "Here is the puck", photoPaths: [expect.any(String)] },
    { text: "Shall I go coarser?" },
  ]);

  await marta.put(`/tasks/${thread.taskId}/read-marker`, { commentId: comments.at(-1)!.id });
  expect(await screen.findByText("Seen by Marta")).toBeVisible();
});

test("a comment whose response was lost is not posted twice", async () => {
  const { thread } = await openThread(server);
  const countRequests = dropFirstResponse("/comments");
  await sendComment("Only once");

  await waitFor(() => expect(countRequests()).toBe(2));
  expect((await thread.listTexts()).slice(4)).toEqual(["Only once"]);
  expect(screen.getAllByText("Only once")).toHaveLength(1);
});

test("a pending comment can be removed", async () => {
  const { thread, controls } = await openThread(server);
  controls.setOnline(false);
  await sendComment("Wrong task");
  await sendComment("Right task");
  await chooseAction("Wrong task", "Remove");
  await screen.findByText("Remove this unsent comment?");
  await press("Remove");
  await waitForTextRemoval("Wrong task");
  controls.setOnline(true);

  await waitFor(async () => expect((await thread.listTexts()).slice(4)).toEqual(["Right task"]));
});

test("a rejected comment stays with its text and the reason", async () => {
  const { marta, thread, controls } = await openThread(server);
  controls.setOnline(false);
  await sendComment("Still here");
  const rutaId = (await thread.load()).items.at(-1)!.authorId;
  await marta.patch(`/members/${rutaId}`, { roleTags: [] });
  controls.setOnline(true);

  await press("1 change wasn't accepted.");
  expect(await screen.findByText("Comment: Still here")).toBeVisible();
});

test("another person's edit, reaction and deletion appear on the open thread", async () => {
  const { marta, thread } = await openThread(server);
  const { id } = await thread.post("At noon");
  await screen.findByText("At noon");

  await marta.patch(`/comments/${id}`, { text: "At one" });
  await marta.put(`/comments/${id}/reactions/done`);
  await screen.findByText("At one");
  await screen.findByRole("checkbox", { name: "Done: Marta Balčiūnė" });

  await marta.delete(`/comments/${id}`);
  await screen.findByText("Comment deleted");
  expect(screen.queryByText("At one")).not.toBeOnTheScreen();
});

test("the thread opens at the New divider and is marked read", async () => {
  const { thread } = await openThread(server);

  expect(await screen.findByText("New")).toBeVisible();
  expect(screen.getByText(/Jonas checked “Flush both group heads”/)).toBeVisible();
  const ruta = await server.signIn("staff@example.com");
  await waitFor(async () => {
    const { items } = await ruta.get(`/tasks?locationId=${thread.locationId}`);
    expect(items).toContainEqual(
      expect.objectContaining({ id: thread.taskId, unreadCommentCount: 0 }),
    );
  });
});

test("reading a thread clears the unread count on Task detail and on the task's card", async () => {
  await launchApp(server, "staff@example.com");
  await screen.findByText("2 new");
  fireEvent.press(screen.getByText("Open the espresso bar"));
  await press("Open all 4 comments");
  await screen.findByText("Seen by Marta and Jonas");
  const includeHiddenElements = true;
  await waitFor(() =>
    expect(screen.getAllByText("2 new", { includeHiddenElements }).length).toBe(1),
  );

  await press("Back");
  await press("Back");
  await screen.findByRole("tab", { name: "More" });
  await waitForTextRemoval("2 new");
});

test("a draft survives a restart", async () => {
  const { restartApp } = await openThread(server);
  await fillField(COMPOSER, "Half a thought");
  await restartApp();

  expect(await screen.findByDisplayValue("Half a thought")).toBeVisible();
});

test("a chosen mention pushes to that person, and the first comment asks for push", async () => {
  const { controls } = await openThread(server);
  await fillField(COMPOSER, "Please look @andr");
  await press(/Andrius Norkus/);
  await screen.findByDisplayValue("Please look @Andrius ");
  await press("Send");

  const title = "Rūta Kazlauskaitė mentioned you in “Open the espresso bar”";
  await waitFor(async () =>
    expect(await server.getPushes()).toContainEqual(expect.objectContaining({ title })),
  );
  expect(controls.getState().permissions.push).toBe("granted");
});

test("the limit counts code points, and blocks sending past it", async () => {
  await openThread(server);
  await fillField(COMPOSER, ` ${"😀".repeat(2000)} `);
  await screen.findByText("2000 / 2000");
  expect(screen.getByRole("button", { name: "Send" })).toBeEnabled();

  await fillField(COMPOSER, "😀".repeat(2001));
  await screen.findByText("Too long: 2001 / 2000");
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

test("the author edits and deletes a comment", async () => {
  const { thread } = await openThread(server);
  await chooseAction("Got it, thanks.", "Edit");
  fireEvent.changeText(await screen.findByDisplayValue("Got it, thanks."), "Done, thanks.");
  await press("Save");
  await screen.findByText("08:50 · edited");

  await chooseAction("Done, thanks.", "Delete");
  await screen.findByText("Delete this comment?");
  await press("Delete");
  await screen.findByText("Comment deleted");
  expect((await thread.listTexts()).at(-1)).toBe("");
});

test("rapid reaction taps end in the last state", async () => {
  const { thread } = await openThread(server);
  await chooseAction(MARTAS_TEXT, "Thanks", "checkbox");
  await press("Thanks: Rūta Kazlauskaitė", "checkbox");
  await chooseAction(MARTAS_TEXT, "Done", "checkbox");

  await waitFor(async () =>
    expect((await thread.load()).items[1]?.reactions).toMatchObject([{ kind: "done" }]),
  );
});

test("a link opens in the browser", async () => {
  const { thread } = await openThread(server);
  await thread.post("Read https://example.com/grinder.");
  await press("https://example.com/grinder", "link");

  expect(openBrowserAsync).toHaveBeenCalledWith("https://example.com/grinder");
});

test("a screen reader can run a comment's actions", async () => {
  await openThread(server);
  const nativeEvent = { actionName: "copy" };
  fireEvent(await screen.findByText(MARTAS_TEXT), "accessibilityAction", { nativeEvent });

  await screen.findByText("Copied");
  expect(await getStringAsync()).toBe(MARTAS_TEXT);
});

test("a comment marked Show next time is pinned on the next instance", async () => {
  const { marta } = await openThread(server, "Close the till");
  expect(await screen.findByText(/We are low on €1 coins/)).toBeVisible();

  await fillField(COMPOSER, "The safe sticks");
  await press("Show next time", "checkbox");
  await press("Send");

  const next = await marta.findTask("Close the till", "2027-01-12");
  await waitFor(async () =>
    expect((await marta.get(`/tasks/${next.id}/comments`)).pinned).toMatchObject([
      { text: "The safe sticks" },
    ]),
  );
});

test("a photo taken before Android killed the app returns to the draft", async () => {
  const marta = await server.signIn("manager@example.com");
  const thread = await findDemoThread(marta);
  const phone = await createPhone(server, "staff@example.com");
  const takePhoto = jest
    .spyOn(phone.adapters.photos, "takePhoto")
    .mockReturnValue(new Promise(() => {}));
  phone.controls.tapPush(thread.push);
  await phone.launch();
  await press("Add a photo");
  await press("Take a photo");
  await waitFor(() => expect(takePhoto).toHaveBeenCalled());

  phone.controls.setPendingPhotos(["counter"]);
  await phone.launch();
  await screen.findByRole("tab", { name: "More" });
  phone.controls.tapPush(thread.push);

  expect(await screen.findByRole("button", { name: "Remove photo 1" })).toBeVisible();
});

test("a blocked camera leads to the settings", async () => {
  const { controls } = await openThread(server);
  controls.setPermission("camera", "blocked");
  await press("Add a photo");
  await press("Take a photo");
  await press("Open settings");

  await waitFor(() => expect(controls.getState().settingsOpenCount).toBe(1));
});

test("typing in the composer re-renders no comment row", async () => {
  // Each render of a row lists its actions.
  const listActions = jest.spyOn(commentActions, "listCommentActions");
  const { controls } = await openThread(server);
  controls.setOnline(false);
  await screen.findByText("Offline. Showing saved data.");
  await fillField(COMPOSER, "I");
  await screen.findByDisplayValue("I");
  expect(listActions).toHaveBeenCalled();
  listActions.mockClear();

  for (const text of ["Is", "Is @", "Is @Ma", "Is @Marta in?"]) {
    await fillField(COMPOSER, text);
    await screen.findByDisplayValue(text);
  }

  expect(listActions).not.toHaveBeenCalled();
});
