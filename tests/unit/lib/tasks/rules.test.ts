import {
  canUndo,
  canWorkOn,
  getDelaySeconds,
  getMissingRequirements,
  getProgress,
} from "@/lib/tasks/rules";

import { createItem, createTask } from "./factories";

test("only unchecked required items and a required photo are missing", () => {
  const missingItem = createItem({ id: "missing" });
  const checklistItems = [
    createItem({ checkedBy: "jonas" }),
    missingItem,
    createItem({ required: false }),
  ];

  expect(getMissingRequirements(createTask({ checklistItems, photoRequired: true }))).toEqual({
    items: [missingItem],
    isPhotoMissing: true,
  });
});

test("only a one-off task can be worked on before its day", () => {
  expect(canWorkOn(createTask({ recurrenceType: "none" }), "2027-01-10")).toBe(true);
  expect(canWorkOn(createTask({ recurrenceType: "daily" }), "2027-01-10")).toBe(false);
});

test.each([
  ["ruta", "2027-01-11T07:05:00Z", true],
  ["ruta", "2027-01-11T07:05:01Z", false],
  ["jonas", "2027-01-11T07:00:10Z", false],
])("undo for %s at %s is %s", (membershipId, now, expected) => {
  const task = createTask({ completedBy: "ruta", completedAt: "2027-01-11T07:00:00Z" });

  expect(canUndo(task, membershipId, Date.parse(now))).toBe(expected);
});

test("a task completed by its due time has no delay, however late it is viewed", () => {
  const task = createTask({ completedAt: "2027-01-11T07:30:00Z" });

  expect(getDelaySeconds(task, Date.parse("2027-01-12T00:00:00Z"))).toBe(0);
});

test("progress leaves skipped tasks out", () => {
  const tasks = (["done", "open", "skipped"] as const).map((status) => createTask({ status }));

  expect(getProgress(tasks)).toEqual({ doneCount: 1, totalCount: 2 });
});
