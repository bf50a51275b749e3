import { screen, waitFor } from "@testing-library/react-native";

import { fillField, launchApp, press, setUpServer } from "@/tests/support/app";
import { createBusiness } from "@/tests/support/business";
import { signInManager } from "@/tests/support/member";
import { openTasksTab, pickDateTime } from "@/tests/support/steps";

const server = setUpServer();

const findCard = (name: RegExp) => screen.findByRole("button", { name });
const queryCard = (name: RegExp) => screen.queryByRole("button", { name });
const waitForCardText = (name: RegExp, text: RegExp) =>
  waitFor(() => expect(queryCard(name)).toHaveTextContent(text));

async function runTemplateAction(title: string, action: RegExp) {
  await press(`Actions: ${title}`);
  await press(action);
}

async function openTemplates() {
  await openTasksTab(server);
  await press("Templates", "radio");
}

test("a new business is prompted for its first task, and not again once that is past", async () => {
  await createBusiness(await server.signIn("ona@example.com", "Ona Baker"));
  await launchApp(server, "ona@example.com");
  await press("Tasks", "tab");
  await screen.findByText("Add your first task");
  await press("Add a task");
  await fillField("Title", "Hang the sign");
  await press(/^Assigned to/);
  await press(/Ona Baker/, "radio");
  await press("Save task");
  await screen.findByText("0 of 1 done");

  await server.setClock("2027-01-12T08:00:00Z");
  await launchApp(server, "ona@example.com");
  await press("Tasks", "tab");
  await press("Templates", "radio");
  await screen.findByText("Nothing is planned");
  await press("By day", "radio");
  await press("Previous day");

  expect(await findCard(/^Hang the sign/)).toBeVisible();
});

test("the date selector shows another day, and a task added there starts on it", async () => {
  await openTasksTab(server);
  await pickDateTime(/Choose a day/, "date-2027-01-13");
  await findCard(/^Put up the new menu boards/);
  await press("Add a task");

  expect(await screen.findByText("Next: Wed 13 Jan")).toBeVisible();
});

test("the status filter keeps only overdue tasks", async () => {
  await openTasksTab(server);
  await press("Status: Any status");
  await press(/^Overdue/, "radio");

  expect(await findCard(/^Check the milk delivery/)).toBeVisible();
  expect(queryCard(/^Close the till/)).not.toBeOnTheScreen();
});

test("the assignee filter narrows the list and its progress", async () => {
  await openTasksTab(server);
  await press("Assigned to: Everyone");
  await press(/Eglė Vaitkutė/, "radio");

  expect(await screen.findByText("1 of 2 done")).toBeVisible();
  expect(queryCard(/^Deep-clean the oven/)).toBeVisible();
  expect(queryCard(/^Close the till/)).not.toBeOnTheScreen();
});

test("filters that match nothing can be cleared", async () => {
  await openTasksTab(server);
  await press("Status: Any status");
  await press(/^Skipped/, "radio");
  await press("Clear filters");

  expect(await findCard(/^Close the till/)).toBeVisible();
});

test("a day is skipped with a reason, and its tasks can be brought back", async () => {
  await openTasksTab(server);
  await press(/^Skip the whole day/);
  await fillField("Reason", "Burst pipe");
  await press("Skip the day");
  await waitForCardText(/^Close the till/, /Skipped/);
  expect(screen.getByText("Burst pipe")).toBeVisible();

  await press("Bring this day's tasks back");
  await waitForCardText(/^Close the till/, /01:30/);
});

test("a paused template leaves the day's list until it is resumed", async () => {
  await openTemplates();
  await runTemplateAction("Order coffee beans", /^Pause/);
  await waitForCardText(/^Order coffee beans/, /Paused/);
  await press("By day", "radio");
  await waitFor(() => expect(queryCard(/^Order coffee beans/)).not.toBeOnTheScreen());

  await press("Templates", "radio");
  await runTemplateAction("Order coffee beans", /^Resume/);
  await screen.findByText("Task resumed");
  await press("By day", "radio");
  expect(await findCard(/^Order coffee beans/)).toBeVisible();
});

test("an archived template is restored from the archive", async () => {
  const manager = await signInManager(server);
  await openTemplates();
  await runTemplateAction("Close the till", /^Archive$/);
  await waitFor(() => expect(queryCard(/^Close the till/)).not.toBeOnTheScreen());
  await press("Archived tasks");
  await runTemplateAction("Close the till", /^Restore/);

  expect(await screen.findByText("Nothing is archived")).toBeVisible();
  expect(await manager.findTemplate("Close the till")).toMatchObject({ archived: false });
});

test("archiving can be undone from its toast", async () => {
  const manager = await signInManager(server);
  await openTemplates();
  await runTemplateAction("Close the till", /^Archive$/);
  await press("Undo");
  await screen.findByText("Task restored");

  expect(await manager.findTemplate("Close the till")).toMatchObject({ archived: false });
});

test("a duplicate copies the template and leaves the original unchanged", async () => {
  const manager = await signInManager(server);
  const original = await manager.findTemplate("Deep-clean the oven");
  await openTemplates();
  await runTemplateAction("Deep-clean the oven", /^Duplicate/);
  await fillField("Title", "Deep-clean the hob");
  await press("Save task");
  await findCard(/^Deep-clean the hob/);

  const { id, createdAt, ...copiedFields } = original;
  expect(await manager.findTemplate("Deep-clean the hob")).toMatchObject({
    ...copiedFields,
    title: "Deep-clean the hob",
    startDate: "2027-01-11",
  });
  expect(await manager.findTemplate("Deep-clean the oven")).toEqual(original);
});

test("templates are searched by assignee", async () => {
  await openTemplates();
  await fillField("Search", "baker");

  expect(await findCard(/^Fill the pastry case/)).toBeVisible();
  expect(queryCard(/^Close the till/)).not.toBeOnTheScreen();
});
