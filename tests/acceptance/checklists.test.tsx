import { screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";

import { fillField, press, setUpServer } from "@/tests/support/app";
import { signInManager } from "@/tests/support/member";
import { openFromMore, waitForTextRemoval } from "@/tests/support/steps";

const server = setUpServer();

// The sortable list's auto-scroll warns unless its scroll view has a native tag.
jest.mocked(ScrollView.prototype.getScrollableNode).mockReturnValue(1);

async function openLibrary() {
  await openFromMore(server, "manager@example.com", "Checklists");
}

async function openOvenCare() {
  const { items } = await (await signInManager(server)).findChecklist("Oven care");
  await openLibrary();
  await press(/^Oven care/);
  return items;
}

async function saveChecklist(name = "Oven care") {
  await press("Save checklist");
  await screen.findByText("Checklist saved");
  return (await (await signInManager(server)).findChecklist(name)).items;
}

/** Leaves "Oven care" unused, and returns a function that attaches it again. */
async function detachOvenCare() {
  const manager = await signInManager(server);
  const { id, checklistId } = await manager.findTemplate("Deep-clean the oven");
  await manager.patch(`/task-templates/${id}`, { checklistId: null });
  return () => manager.patch(`/task-templates/${id}`, { checklistId });
}

test("pasted lines become items, each required unless switched off", async () => {
  await openLibrary();
  await press("New checklist");
  await fillField("Name", "Grinder care");
  await fillField("New step", "1. Empty the hopper\r\n\r\n2. Brush the burrs");
  await press("Step 2 is required", "checkbox");

  expect(await saveChecklist("Grinder care")).toMatchObject([
    { text: "Empty the hopper", required: true },
    { text: "Brush the burrs", required: false },
  ]);
  expect(await screen.findByRole("button", { name: "Grinder care" })).toHaveTextContent(
    /2 steps · 1 required/,
  );
});

test("lines pasted into an item are inserted below it", async () => {
  const [first, second] = await openOvenCare();
  await fillField("Step 1", "Remove the racks\nSoak them");

  expect(await saveChecklist()).toMatchObject([
    { id: first.id, text: "Remove the racks" },
    { text: "Soak them" },
    { id: second.id },
  ]);
});

test("a paste past 100 items is refused and stays in the field", async () => {
  const text = "Wipe\n".repeat(99);
  await openOvenCare();
  await fillField("New step", text);

  expect(await screen.findByText("A checklist can have up to 100 steps.")).toBeVisible();
  expect(screen.getByLabelText("New step").props.value).toBe(text);
  expect(screen.queryByLabelText("Step 3")).not.toBeOnTheScreen();
});

test("the move buttons reorder items and keep their ids", async () => {
  const [first, second] = await openOvenCare();
  await press("Move step 2 up");

  expect(await saveChecklist()).toMatchObject([{ id: second.id }, { id: first.id }]);
});

test("a deleted item is removed on save", async () => {
  const [, second] = await openOvenCare();
  await press("Delete step 1");

  expect(await saveChecklist()).toMatchObject([{ id: second.id }]);
});

test("undo returns a deleted item to its index", async () => {
  const items = await openOvenCare();
  await press("Delete step 1");
  await press("Undo");

  expect(await saveChecklist()).toEqual(items);
});

test("an emptied item is reported at its field", async () => {
  await openOvenCare();
  await fillField("Step 2", "");
  await press("Save checklist");

  expect(await screen.findByText("Fill in this field.")).toBeVisible();
});

test("deleting a checklist in use is refused, naming its tasks", async () => {
  await openLibrary();
  await press("Delete: Oven care");

  expect(await screen.findByText("“Oven care” is in use")).toBeVisible();
  // Once on the checklist's card, and once in the refusal.
  expect(screen.getAllByText("Deep-clean the oven")).toHaveLength(2);
  expect(screen.getByRole("button", { name: "Delete" })).toBeDisabled();
});

test("a checklist that came into use after the list loaded is refused too", async () => {
  const attachAgain = await detachOvenCare();
  await openLibrary();
  await press("Delete: Oven care");
  await screen.findByText("Delete “Oven care”?");
  await attachAgain();
  await press("Delete");

  expect(await screen.findByText("“Oven care” is in use")).toBeVisible();
});

test("an unused checklist is deleted", async () => {
  await detachOvenCare();
  await openLibrary();
  await press("Delete: Oven care");
  await press("Delete");

  await waitForTextRemoval("Oven care");
  expect(await (await signInManager(server)).findChecklist("Oven care")).toBeUndefined();
});
