import { getTaskStatus } from "../tasks/rules";
import type { Task, TaskStatus } from "../tasks/types";
import type { Member } from "../team/members";
import { getAssignmentKey, isAssignedTo } from "./assignment";
import type { Assignment } from "./types";

/** Null matches every task. */
export type DayFilter = { status: TaskStatus | null; assignment: Assignment | null };

export const EMPTY_DAY_FILTER: DayFilter = { status: null, assignment: null };

/** A person also matches the tasks of their role tags, and those that they completed. */
export function filterByAssignment(
  tasks: readonly Task[],
  assignment: Assignment | null,
  members: readonly Member[],
): readonly Task[] {
  if (!assignment) return tasks;
  const member = members.find(({ id }) => id === assignment.assigneeId);
  return tasks.filter((task) =>
    member
      ? task.completedBy === member.id || isAssignedTo(task, member, members)
      : getAssignmentKey(task) === getAssignmentKey(assignment),
  );
}

export function filterByStatus(tasks: readonly Task[], status: TaskStatus | null, now: number) {
  return tasks.filter((task) => status === null || getTaskStatus(task, now) === status);
}
