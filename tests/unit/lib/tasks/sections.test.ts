import { groupTasks } from "@/lib/tasks/sections";

import { createTask } from "./factories";

const TASKS = [
  createTask({ id: "done", dueAt: "2027-01-11T05:00:00Z", status: "done" }),
  createTask({ id: "late", dueAt: "2027-01-11T06:30:00Z" }),
  createTask({ id: "first", dueAt: "2027-01-11T07:30:00Z" }),
  createTask({ id: "second", dueAt: "2027-01-11T07:30:00Z" }),
  createTask({ id: "night", dueAt: "2027-01-11T23:30:00Z" }),
];

test("overdue tasks come first, then each due time, then finished tasks", () => {
  const sections = groupTasks(TASKS, Date.parse("2027-01-11T06:52:00Z"));

  expect(sections.map(({ kind, tasks }) => [kind, ...tasks.map((task) => task.id)])).toEqual([
    ["overdue", "late"],
    ["due", "first", "second"],
    ["due", "night"],
    ["finished", "done"],
  ]);
});
