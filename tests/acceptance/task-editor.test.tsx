import { screen } from "@testing-library/react-native";

import { fillField, launchApp, press, setUpServer } from "@/tests/support/app";
import { createBusiness } from "@/tests/support/business";
import { signInManager } from "@/tests/support/member";
import { openTasksTab, pickDateTime } from "@/tests/support/steps";

const server = setUpServer();
const TITLE = "Deep-clean the grinder";

async function startTask(assignee = /^Barista/) {
  const phone = await openTasksTab(server);
  await press("Add a task");
  await fillField("Title", TITLE);
  await press(/^Assigned to/);
  await press(assignee, "radio");
  return phone;
}

async function saveTask(title = TITLE) {
  await press("Save task");
  await screen.findByText("Task saved");
  return (await signInManager(server)).findTemplate(title);
}

test("every field is saved, and the day's list shows the task", async () => {
  await startTask();
  await fillField("Description", " Use the soft brush. ");
  await pickDateTime(/^Due/, "hour-15");
  await press(/^Checklist/);
  await press(/^Oven care/, "radio");
  await press("Photo required", "switch");
  await press("Weekly", "radio");
  await press("Thursday", "checkbox");
  await press(/^Record as/);
  await press("Cleaning check", "radio");
  expect(screen.getByText("Next: today, Thu 14 Jan, Mon 18 Jan")).toBeVisible();

  expect(await saveTask()).toMatchObject({
    description: "Use the soft brush.",
    assigneeRoleTag: "Barista",
    startDate: "2027-01-11",
    dueTime: "15:00",
    checklistId: (await (await signInManager(server)).findChecklist("Oven care")).id,
    photoRequired: true,
    recurrence: { type: "weekly", weekdays: [1, 4] },
    checkKind: "cleaning",
  });
  expect(await screen.findByRole("button", { name: /^Deep-clean the grinder/ })).toBeVisible();
});

test("month day 31 is previewed on the last day of February", async () => {
  await startTask();
  await press("Monthly", "radio");
  await press(/^Day of the month/);
  await press("31", "radio");

  expect(await screen.findByText("Next: Sun 31 Jan, Sun 28 Feb, Wed 31 Mar")).toBeVisible();
  expect((await saveTask()).recurrence).toMatchObject({ type: "monthly", monthDay: 31 });
});

test("a due time that has passed suggests starting tomorrow", async () => {
  await startTask();
  await pickDateTime(/^Due/, "hour-07");
  await screen.findByText(/07:00 has already passed/);
  await press("Start tomorrow");

  expect(screen.queryByText(/has already passed/)).not.toBeOnTheScreen();
  expect((await saveTask()).startDate).toBe("2027-01-12");
});

test("the editor warns while nobody shares a machine's role tags", async () => {
  await startTask(/Milk fridge/);
  expect(await screen.findByText(/Nobody shares a role tag with Milk fridge/)).toBeVisible();

  await press(/^Assigned to/);
  await press(/Scrubber 1/, "radio");
  expect(screen.queryByText(/Nobody shares a role tag/)).not.toBeOnTheScreen();
});

test("a task can go to a role tag that nobody holds yet", async () => {
  await startTask();
  await press(/^Assigned to/);
  await press("Another role tag");
  await fillField("Role tag", " Night  porter ");
  await press("Done");

  expect(await screen.findByText(/Nobody has the role tag “Night porter” yet/)).toBeVisible();
  expect((await saveTask()).assigneeRoleTag).toBe("Night porter");
});

test("a missing title, assignee and weekday are each reported", async () => {
  await openTasksTab(server);
  await press("Add a task");
  await press("Weekly", "radio");
  await press("Monday", "checkbox");
  await press("Save task");

  expect(await screen.findByText("Fill in this field.")).toBeVisible();
  expect(screen.getAllByText("Choose who does this task.")[0]).toBeVisible();
  expect(screen.getByText("Choose at least one weekday.")).toBeVisible();
});

test("a save that fails offline keeps the form for another try", async () => {
  const { controls } = await startTask();
  controls.setOnline(false);
  await press("Save task");
  await screen.findByText(/This needs a connection/);
  controls.setOnline(true);

  expect(await saveTask()).toMatchObject({ assigneeRoleTag: "Barista" });
});

test("leaving with unsaved input asks first", async () => {
  await startTask();
  await press("Back");

  expect(await screen.findByText("Discard your changes?")).toBeVisible();
});

test("a checklist created inside the editor is selected, and the form is kept", async () => {
  await startTask();
  await press(/^Checklist/);
  await press("New checklist");
  await fillField("Name", "Grinder care");
  await fillField("New step", "Empty the hopper");
  await press("Save checklist");
  await screen.findByRole("button", { name: "Grinder care" });

  const checklist = await (await signInManager(server)).findChecklist("Grinder care");
  expect(await saveTask()).toMatchObject({ assigneeRoleTag: "Barista", checklistId: checklist.id });
});

test("an edit replaces the assignee, clears the checklist and moves a one-off to today", async () => {
  await openTasksTab(server);
  await press("Templates", "radio");
  await press(/^Close the till/);
  await press(/^Assigned to/);
  await press(/Jonas Petraitis/, "radio");
  await press(/^Checklist/);
  await press("No checklist", "radio");
  await press("Never", "radio");

  expect(await saveTask("Close the till")).toMatchObject({
    assigneeName: "Jonas Petraitis",
    assigneeRoleTag: null,
    checklistId: null,
    startDate: "2027-01-11",
  });
});

test("editing a daily task that is already due previews it from tomorrow", async () => {
  await openTasksTab(server);
  await press("Templates", "radio");
  await press(/^Check the fire exits/);

  expect(await screen.findByText(/^Next: Tue 12 Jan/)).toBeVisible();
  expect(screen.queryByText(/has already passed/)).not.toBeOnTheScreen();
});

test("the check kind is not offered while its modules are off", async () => {
  await createBusiness(await server.signIn("ona@example.com", "Ona Baker"));
  await launchApp(server, "ona@example.com");
  await press(/Plan a task/);
  await screen.findByText("Photo required");

  expect(screen.queryByText("Record as")).not.toBeOnTheScreen();
});
