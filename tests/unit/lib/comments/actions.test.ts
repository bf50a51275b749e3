import { listCommentActions } from "@/lib/comments/actions";
import { type DisplayComment, toDisplayComment } from "@/lib/comments/timeline";
import { createComment, createThread } from "@/tests/support/comment-factories";

const STAFF = { isManager: false, isRecurring: false, canTranslate: false };

function listActions(fields: Partial<DisplayComment>, permissions = STAFF) {
  const comment = toDisplayComment(createThread([]), createComment(1), "ruta");
  return listCommentActions({ ...comment, ...fields }, permissions);
}

test("staff cannot change another person's comment", () => {
  expect(listActions({})).toEqual(["reply", "copy"]);
});

test("a manager can delete another person's comment, but not edit it", () => {
  expect(listActions({}, { ...STAFF, isManager: true })).toEqual(["reply", "copy", "delete"]);
});

test("the author can edit and delete, and pin on a recurring task", () => {
  expect(listActions({ isOwn: true })).toEqual(["reply", "copy", "edit", "delete"]);
  expect(listActions({ isOwn: true }, { ...STAFF, isRecurring: true })).toContain("pin");
});

test("a pending comment can be removed", () => {
  expect(listActions({ isOwn: true, delivery: { status: "waiting" } })).toEqual(["copy", "remove"]);
});

test("a deleted comment has no actions", () => {
  expect(listActions({ isOwn: true, deletedAt: "2027-01-11T07:00:00Z" })).toEqual([]);
});
