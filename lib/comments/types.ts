import type { Schemas } from "@/lib/api/types";

export type Comment = Schemas["CommentResponse"];
export type CommentQuote = Schemas["CommentQuote"];
export type CommentReaction = Schemas["CommentReaction"];
export type ReactionKind = Schemas["ReactionKind"];
export type ThreadPerson = Schemas["ThreadPerson"];
export type TimelineEvent = Schemas["TimelineEvent"];
export type ThreadChanges = Schemas["ThreadChanges"];
export type Audience = Schemas["AudienceResponse"];

/** The loaded part of a thread: from `nextCursor` to the newest comment, without gaps. */
export type Thread = Schemas["ThreadPage"];

export type MentionFields = Pick<
  Comment,
  "mentionedMembershipIds" | "mentionedNames" | "mentionedRoleTags" | "mentionsManagers"
>;
