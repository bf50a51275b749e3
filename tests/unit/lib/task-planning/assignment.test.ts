import { listAssignees } from "@/lib/task-planning/assignment";
import { filterByAssignment } from "@/lib/task-planning/day-filter";
import type { Member } from "@/lib/team/members";

import { createTask } from "../tasks/factories";

const MEMBERS = [
  { id: "ruta", kind: "person", active: true, roleTags: ["Barista", "Cleaner"] },
  { id: "jonas", kind: "person", active: true, roleTags: ["barista"] },
  { id: "egle", kind: "person", active: false, roleTags: ["Baker"] },
  { id: "scrubber", kind: "robot", active: true, roleTags: ["CLEANER"] },
  { id: "oven", kind: "equipment", active: true, roleTags: ["Baker"] },
] as Member[];

const assignToMember = (assigneeId: string) => ({ assigneeId, assigneeRoleTag: null });
const assignToRole = (assigneeRoleTag: string) => ({ assigneeId: null, assigneeRoleTag });

test.each([
  ["a person", assignToMember("ruta"), ["ruta"]],
  ["a deactivated person", assignToMember("egle"), []],
  ["a role tag in any case", assignToRole(" BARISTA "), ["ruta", "jonas"]],
  ["a robot that shares a role tag", assignToMember("scrubber"), ["ruta"]],
  ["equipment whose role tag no active person holds", assignToMember("oven"), []],
])("the assignees of %s", (_name, assignment, expectedIds) => {
  expect(listAssignees(assignment, MEMBERS).map(({ id }) => id)).toEqual(expectedIds);
});

const TASKS = [
  createTask({ id: "bar", ...assignToRole("Barista") }),
  createTask({ id: "floor", ...assignToMember("scrubber") }),
  createTask({ id: "mop", ...assignToRole("Cleaner") }),
  createTask({ id: "bread", ...assignToRole("Baker"), completedBy: "jonas" }),
];

test.each([
  ["a role tag", assignToRole("barista"), ["bar"]],
  ["a person, with their role tags and machines", assignToMember("ruta"), ["bar", "floor", "mop"]],
  ["a person, with what they completed", assignToMember("jonas"), ["bar", "bread"]],
  ["a robot, without its role tag's tasks", assignToMember("scrubber"), ["floor"]],
])("filtering by %s", (_name, assignment, expectedIds) => {
  expect(filterByAssignment(TASKS, assignment, MEMBERS).map(({ id }) => id)).toEqual(expectedIds);
});
