import type { DisplayComment } from "./timeline";

export type CommentAction =
  | "reply"
  | "copy"
  | "translate"
  | "showReactions"
  | "pin"
  | "unpin"
  | "edit"
  | "delete"
  | "retry"
  | "remove";

export type ThreadPermissions = { isManager: boolean; isRecurring: boolean; canTranslate: boolean };

/** What the user can do with a comment, in the order of the menu. */
export function listCommentActions(
  comment: DisplayComment,
  { isManager, isRecurring, canTranslate }: ThreadPermissions,
): CommentAction[] {
  if (comment.deletedAt) return [];
  if (comment.delivery?.status === "rejected") return ["retry", "copy", "remove"];
  if (comment.delivery) return ["copy", "remove"];

  const actions: CommentAction[] = ["reply", "copy"];
  if (canTranslate && !comment.isOwn) actions.push("translate");
  if (comment.reactions.length > 0) actions.push("showReactions");
  if (comment.isOwn && isRecurring) actions.push(comment.pinToNextInstance ? "unpin" : "pin");
  if (comment.isOwn) actions.push("edit");
  if (comment.isOwn || isManager) actions.push("delete");
  return actions;
}
