import { applyChanges, type TaskChange } from "@/lib/tasks/changes";
import { getMissingRequirements } from "@/lib/tasks/rules";

import { createItem, createTask, RUTA } from "./factories";

const occurredAt = "2027-01-11T07:00:00Z";
const COMPLETE: TaskChange = { kind: "complete", occurredAt };
const UNDO: TaskChange = { kind: "undo", occurredAt };

function createCheck(checked: boolean): TaskChange {
  return { kind: "check", itemId: "item", checked, occurredAt };
}

test.each([
  [[true, false], null],
  [[true, false, true], RUTA.id],
])("toggling %j ends in the last state", (states, expectedSigner) => {
  const task = createTask({ checklistItems: [createItem()] });

  const result = applyChanges(task, states.map(createCheck), RUTA);

  expect(result.checklistItems[0]?.checkedBy).toBe(expectedSigner);
});

test("a queued check leaves a colleague's sign-off in place", () => {
  const task = createTask({ checklistItems: [createItem({ checkedBy: "jonas" })] });

  expect(applyChanges(task, [createCheck(true)], RUTA).checklistItems[0]?.checkedBy).toBe("jonas");
});

test("a queued photo meets the photo requirement", () => {
  const photo = { directory: "document", path: "a.jpg", mimeType: "image/jpeg" } as const;
  const change: TaskChange = { kind: "photo", photos: [photo], photoPaths: [], occurredAt };

  const result = applyChanges(createTask({ photoRequired: true }), [change], RUTA);

  expect(getMissingRequirements(result)).toBeNull();
});

test("a queued completion shows the time of the work", () => {
  expect(applyChanges(createTask(), [COMPLETE], RUTA)).toMatchObject({
    status: "done",
    completedAt: occurredAt,
  });
});

test("a queued undo opens the task again", () => {
  expect(applyChanges(createTask(), [COMPLETE, UNDO], RUTA).status).toBe("open");
});

test("queued changes do not override another person's completion", () => {
  const task = createTask({ status: "done", completedBy: "jonas" });

  expect(applyChanges(task, [COMPLETE, UNDO], RUTA).completedBy).toBe("jonas");
});
