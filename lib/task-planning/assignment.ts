import type { Member } from "../team/members";
import { getRoleTagKey } from "../team/role-tags";
import type { Assignment } from "./types";

/** Equal for assignments that the server treats as the same. */
export function getAssignmentKey({ assigneeId, assigneeRoleTag }: Assignment): string {
  return assigneeId ?? `role:${getRoleTagKey(assigneeRoleTag ?? "")}`;
}

/** Mirrors the server: a member's own tasks, their role tags', and a machine's that shares one. */
export function isAssignedTo(assignment: Assignment, member: Member, members: readonly Member[]) {
  if (assignment.assigneeId === member.id) return true;
  if (member.kind !== "person") return false;
  const machine = members.find(({ id, kind }) => id === assignment.assigneeId && kind !== "person");
  const roleTags = assignment.assigneeRoleTag ? [assignment.assigneeRoleTag] : machine?.roleTags;
  const heldKeys = member.roleTags.map(getRoleTagKey);
  return roleTags?.some((roleTag) => heldKeys.includes(getRoleTagKey(roleTag))) ?? false;
}

/** The active people who are expected to do a task with `assignment`. */
export function listAssignees(assignment: Assignment, members: readonly Member[]): Member[] {
  const activeMembers = members.filter((member) => member.active);
  return activeMembers.filter(
    (member) => member.kind === "person" && isAssignedTo(assignment, member, activeMembers),
  );
}
