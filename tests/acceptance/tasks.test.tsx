import { randomUUID } from "node:crypto";

import { act, screen, waitFor } from "@testing-library/react-native";

import { HOUR_MS } from "@/lib/time-zone";
import { createPhone, fillField, launchApp, press, setUpServer } from "@/tests/support/app";
import { signInMember } from "@/tests/support/member";
import { waitForStoredText, waitForTextRemoval } from "@/tests/support/steps";

const server = setUpServer();
afterEach(() => jest.restoreAllMocks());

const STAFF = "staff@example.com";
const MANAGER = "manager@example.com";
const ESPRESSO_BAR = "Open the espresso bar";
const ROBOT_TASK = "Empty the floor robot";

/** Assigns a task to the staff member: by default a one-off, due on Monday at 15:00. */
async function assignTask(title: string, fields: object = {}) {
  const [manager, staff] = await Promise.all([
    signInMember(server, MANAGER),
    signInMember(server, STAFF),
  ]);
  await manager.createTemplate(title, { assigneeId: staff.membershipId, ...fields });
}

async function waitForTask(title: string, expected: object) {
  const manager = await signInMember(server, MANAGER);
  await waitFor(async () => expect(await manager.findTask(title)).toMatchObject(expected));
  return manager.findTask(title);
}

const openTask = (title: string) => press(new RegExp(`^${title}`));

async function takeProofPhoto() {
  await press(/^Add a photo/);
  await press("Take a photo");
  await screen.findByRole("button", { name: "Retake" });
}

test("acceptance check 5: completion is blocked until the required items and the photo are done", async () => {
  const manager = await signInMember(server, MANAGER);
  const items = ["Sweep", "Mop", "Polish"].map((text) => ({ text, required: text !== "Polish" }));
  const checklist = { id: randomUUID(), locationId: manager.locationId, name: "Floor", items };
  await manager.post("/checklists", checklist);
  await assignTask("Clean the floor", { checklistId: checklist.id, photoRequired: true });
  await launchApp(server, STAFF);
  await openTask("Clean the floor");

  await press(/Sweep/, "checkbox");
  await screen.findByText("Still needed: 1 required step and a photo");
  await press("Complete");
  await press(/Mop/, "checkbox");
  await screen.findByText("Still needed: a photo");
  await takeProofPhoto();
  await waitForTask("Clean the floor", { status: "open", photoPath: expect.any(String) });
  await press("Complete");

  expect(await screen.findByText("Done on time")).toBeVisible();
  await waitForTask("Clean the floor", { status: "done" });
});

test("acceptance check 6: a Monday task is on Monday's Today list and on no other day's", async () => {
  await assignTask("Water the plants", { recurrence: { type: "weekly", weekdays: [1] } });
  const daysWithTask = [];

  for (const dayOfMonth of [12, 13, 14, 15, 16, 17, 18]) {
    await server.setClock(`2027-01-${dayOfMonth}T07:00:00Z`);
    await launchApp(server, STAFF);
    await screen.findByText(new RegExp(`day, ${dayOfMonth} Jan$`));
    await screen.findByText("My tasks");
    if (screen.queryByText("Water the plants")) daysWithTask.push(dayOfMonth);
  }

  expect(daysWithTask).toEqual([18]);
});

test("acceptance check 7: a task completed at 01:30 on Tuesday is recorded on Monday", async () => {
  await assignTask("Lock the door", { dueTime: "02:00" });
  await server.setClock("2027-01-11T23:30:00Z");
  await launchApp(server, STAFF);
  await screen.findByText("Monday, 11 Jan");

  await press("Complete: Lock the door", "checkbox");

  await waitForTask("Lock the door", {
    status: "done",
    businessDay: "2027-01-11",
    completedAt: expect.stringMatching(/^2027-01-11T23:30/),
  });
});

test("work done offline survives a restart and is delivered once, with its own time", async () => {
  const phone = await launchApp(server, STAFF);
  await screen.findByText(ESPRESSO_BAR);
  await waitForStoredText("Dial in the grinder");
  act(() => phone.controls.setOnline(false));

  await openTask(ESPRESSO_BAR);
  await press(/Dial in the grinder/, "checkbox");
  await takeProofPhoto();
  await press("Complete");
  await screen.findByText("Done on time");
  await press(/Write a comment/);
  await fillField("Write a comment", "Done from the basement");
  await press("Send");
  await screen.findAllByText("Offline. 4 changes will send later.");
  await phone.launch();
  expect(await screen.findByText("3 of 6 done")).toBeVisible();
  await server.setClock("2027-01-11T12:00:00Z");
  act(() => phone.controls.setOnline(true));

  const staff = await signInMember(server, STAFF);
  const task = await waitForTask(ESPRESSO_BAR, { status: "done" });
  expect(task.completedAt).toMatch(/^2027-01-11T06:5/);
  const listOwn = (records: { text: string; kind: string }[], key: string) =>
    records.filter((record) => Reflect.get(record, key) === staff.membershipId);
  await waitFor(async () => {
    const { items, events } = await staff.get(`/tasks/${task.id}/comments`);
    const comments = listOwn(items, "authorId").filter(({ text }) => text.includes("basement"));
    expect(comments).toHaveLength(1);
    const kinds = listOwn(events, "actorId").map(({ kind }) => kind);
    expect(kinds).toEqual(["checked", "photoAdded", "completed"]);
  });
});

test("tomorrow's tasks open offline after the day has rolled over", async () => {
  await assignTask("Defrost the freezer", { startDate: "2027-01-12" });
  const { controls } = await launchApp(server, STAFF);
  await screen.findByText("Monday, 11 Jan");
  await waitForStoredText("Defrost the freezer");
  act(() => controls.setOnline(false));

  const getRealNow = Date.now;
  jest.spyOn(Date, "now").mockImplementation(() => getRealNow() + 20 * HOUR_MS);

  expect(await screen.findByText("Tuesday, 12 Jan")).toBeVisible();
  expect(await screen.findByText("Defrost the freezer")).toBeVisible();
});

test("the second person to complete sees who was first, and their photo is kept", async () => {
  const { controls } = await launchApp(server, STAFF);
  await openTask(ROBOT_TASK);
  act(() => controls.setOnline(false));
  await takeProofPhoto();
  await press("Complete");
  await screen.findByText(/^By you/);
  const manager = await signInMember(server, MANAGER);
  const { id } = await manager.findTask(ROBOT_TASK);
  await manager.post(`/tasks/${id}/complete`, { id: randomUUID() });

  act(() => controls.setOnline(true));

  expect(await screen.findByText(/^By Marta Balčiūnė at 08:5/)).toBeVisible();
  await waitFor(async () => {
    const { events } = await manager.get(`/tasks/${id}/comments`);
    expect(events.map(({ kind }: { kind: string }) => kind)).toEqual(["completed", "photoKept"]);
  });
});

test("a completion from the card can be undone", async () => {
  await launchApp(server, STAFF);
  await press(`Complete: ${ROBOT_TASK}`, "checkbox");
  await waitForTask(ROBOT_TASK, { status: "done" });

  await press("Undo");

  expect(await screen.findByText("2 of 6 done")).toBeVisible();
  await waitForTask(ROBOT_TASK, { status: "open" });
});

test("a colleague's check appears on an open task", async () => {
  await launchApp(server, STAFF);
  await openTask(ESPRESSO_BAR);
  const manager = await signInMember(server, MANAGER);
  const { id, checklistItems } = await manager.findTask(ESPRESSO_BAR);

  await manager.put(`/tasks/${id}/items/${checklistItems[1].id}`, { checked: true });

  expect(await screen.findByText(/^Marta · 08:5/)).toBeVisible();
});

test("a photo taken just before Android killed the app reaches its task", async () => {
  const phone = await createPhone(server, STAFF);
  const takePhoto = jest.spyOn(phone.adapters.photos, "takePhoto");
  takePhoto.mockReturnValue(new Promise(() => {}));
  await phone.launch();
  await openTask(ESPRESSO_BAR);
  await press(/^Add a photo/);
  await press("Take a photo");
  await waitFor(() => expect(takePhoto).toHaveBeenCalled());
  phone.controls.setPendingPhotos(["coffee-machine"]);

  await phone.launch();

  expect(await screen.findByRole("button", { name: "Retake" })).toBeVisible();
  await waitForTask(ESPRESSO_BAR, { photoPath: expect.any(String) });
});

test("a manager reopens a task with a reason", async () => {
  const staff = await signInMember(server, STAFF);
  await staff.post(`/tasks/${(await staff.findTask(ROBOT_TASK)).id}/complete`, {
    id: randomUUID(),
  });
  await launchApp(server, MANAGER);
  await press(/^Finished/);
  await openTask(ROBOT_TASK);
  expect(await screen.findByText("On behalf of Scrubber 1")).toBeVisible();

  await press("More actions");
  await press("Reopen");
  await fillField("Reason", "The tank is still full");
  await press("Reopen");

  expect(await screen.findByRole("button", { name: "Complete" })).toBeVisible();
  const [notification] = (await staff.get("/notifications")).items;
  expect(notification).toMatchObject({ kind: "taskReopened", body: "The tank is still full" });
});

test("a manager skips all the missed days of a task", async () => {
  await launchApp(server, MANAGER);
  await press(/^Overdue from earlier days/);
  await press(/Missed 2 times/);

  await press("Skip all of these");
  await fillField("Reason", "Checked on paper");
  await press("Skip");

  await screen.findByText("Earlier tasks");
  await waitForTextRemoval("Missed 2 times");
  expect(screen.getByText("Sanitize the counters")).toBeVisible();
});
