/** Lays a thread and the user's unsent comments out as the rows of a list. */

import { isDeliveredLate } from "@/lib/offline-queue/late-delivery";

import type { PhotoSource } from "../media/types";
import { MINUTE_MS, toWallClock } from "../time-zone";
import { compareBySequence, listReaders } from "./thread";
import type { Comment, Thread, ThreadPerson, TimelineEvent } from "./types";

const GROUP_WINDOW_MS = 5 * MINUTE_MS;

export type Delivery =
  | { status: "waiting" | "sending" }
  | { status: "uploading"; progress: number }
  | { status: "rejected"; reason: string };

/** A comment from the server, or one in the offline queue. */
export type DisplayComment = Omit<
  Comment,
  "taskInstanceId" | "sequence" | "revision" | "replyToId" | "photoPaths"
> & {
  photos: PhotoSource[];
  isOwn: boolean;
  /** Null once the server has the comment. */
  delivery: Delivery | null;
  /** Who has seen one of the user's own comments. */
  readers: ThreadPerson[];
};

export type CommentRowData = {
  type: "comment";
  comment: DisplayComment;
  /** Continues the previous comment, so it has no avatar or header. */
  isGrouped: boolean;
  showsReaders: boolean;
};

export type TimelineRow = { key: string; sequence?: number } & (
  | CommentRowData
  | { type: "event"; event: TimelineEvent }
  | { type: "day"; day: string }
  | { type: "unread" }
);

export function toDisplayComment(thread: Thread, comment: Comment, selfId: string): DisplayComment {
  const isOwn = comment.authorId === selfId;
  const readers = isOwn && !comment.deletedAt ? listReaders(thread, comment) : [];
  return { ...comment, photos: comment.photoPaths, isOwn, delivery: null, readers };
}

function continuesGroup(previous: TimelineRow | undefined, comment: DisplayComment): boolean {
  if (previous?.type !== "comment" || previous.comment.authorId !== comment.authorId) return false;
  const gapMs = Date.parse(comment.createdAt) - Date.parse(previous.comment.createdAt);
  // The header carries these two marks, and a reply stands apart from what surrounds it.
  const needsHeader = comment.editedAt || isDeliveredLate(comment.occurredAt, comment.createdAt);
  return gapMs < GROUP_WINDOW_MS && !needsHeader && !comment.replyTo && !previous.comment.replyTo;
}

/** "Seen by" goes under the last of the user's comments that a set of people has seen. */
function listReaderRowIds(comments: DisplayComment[]): Set<string> {
  const seen = comments.filter((comment) => comment.readers.length > 0);
  const lastSeen = seen.filter(
    (comment, index) => comment.readers.length !== seen[index + 1]?.readers.length,
  );
  return new Set(lastSeen.map((comment) => comment.id));
}

type TimelineInput = {
  thread: Thread;
  queuedComments: DisplayComment[];
  selfId: string;
  timeZone: string;
  firstUnreadId?: string;
};

export function buildTimeline(input: TimelineInput): TimelineRow[] {
  const { thread, queuedComments, selfId, timeZone, firstUnreadId } = input;
  const delivered = thread.items.map((comment) => ({
    sequence: comment.sequence,
    comment: toDisplayComment(thread, comment, selfId),
  }));
  const events = thread.events.map((event) => ({ sequence: event.sequence, event }));
  const entries = [
    ...[...delivered, ...events].sort(compareBySequence),
    ...queuedComments.map((comment) => ({ sequence: undefined, comment })),
  ];
  const readerRowIds = listReaderRowIds(delivered.map((entry) => entry.comment));

  const rows: TimelineRow[] = [];
  let previousDay = "";
  for (const entry of entries) {
    const arrivedAt = "event" in entry ? entry.event.receivedAt : entry.comment.createdAt;
    const { day } = toWallClock(arrivedAt, timeZone);
    // A separator above a partly loaded day would jump when the older page arrives.
    const isPartialDay = previousDay === "" && thread.nextCursor !== null;
    if (day > previousDay) {
      if (!isPartialDay) rows.push({ type: "day", key: day, day });
      previousDay = day;
    }
    if ("event" in entry) {
      rows.push({ ...entry, type: "event", key: entry.event.id });
      continue;
    }
    const { id } = entry.comment;
    if (id === firstUnreadId) rows.push({ type: "unread", key: "unread" });
    const isGrouped = continuesGroup(rows.at(-1), entry.comment);
    rows.push({
      ...entry,
      type: "comment",
      key: id,
      isGrouped,
      showsReaders: readerRowIds.has(id),
    });
  }
  return rows;
}
