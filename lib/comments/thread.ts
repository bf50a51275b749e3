/** Combines a cached thread with the server's responses, which can arrive in any order. */

import type {
  Comment,
  CommentQuote,
  CommentReaction,
  ReactionKind,
  Thread,
  ThreadChanges,
  ThreadPerson,
  TimelineEvent,
} from "./types";

export type ReactionChange = { commentId: string; kind: ReactionKind; isSelected: boolean };

export const EMPTY_THREAD: Thread = {
  items: [],
  events: [],
  revision: 0,
  commentCount: 0,
  readers: [],
  pinned: [],
  muted: false,
  nextCursor: null,
};

export function compareBySequence(first: { sequence: number }, second: { sequence: number }) {
  return first.sequence - second.sequence;
}

export function createQuote(
  comment: Pick<Comment, "id" | "authorName" | "text" | "deletedAt">,
): CommentQuote {
  const { id, authorName, text, deletedAt } = comment;
  return { id, authorName, text, deleted: deletedAt !== null };
}

function mergeEvents(first: TimelineEvent[], second: TimelineEvent[]): TimelineEvent[] {
  const eventsById = new Map([...first, ...second].map((event) => [event.id, event]));
  return [...eventsById.values()].sort(compareBySequence);
}

/** Keeps the newest revision of each comment, and updates the quotes of those that changed. */
export function mergeComments(thread: Thread, comments: Comment[]): Thread {
  const commentsById = new Map(thread.items.map((comment) => [comment.id, comment]));
  const changedIds = new Set<string>();
  for (const comment of comments) {
    if (comment.revision > (commentsById.get(comment.id)?.revision ?? 0)) {
      commentsById.set(comment.id, comment);
      changedIds.add(comment.id);
    }
  }
  const oldestLoadedSequence = Number(thread.nextCursor ?? 0);
  const items = [...commentsById.values()]
    .filter((comment) => comment.sequence >= oldestLoadedSequence)
    .map((comment) => {
      const original = commentsById.get(comment.replyToId ?? "");
      const isQuoteStale = original && changedIds.has(original.id);
      return isQuoteStale ? { ...comment, replyTo: createQuote(original) } : comment;
    });
  return { ...thread, items: items.sort(compareBySequence) };
}

export function mergeChanges(thread: Thread, changes: ThreadChanges): Thread {
  if (changes.revision < thread.revision) return thread;
  return {
    ...changes,
    items: mergeComments(thread, changes.items).items,
    events: mergeEvents(thread.events, changes.events),
    nextCursor: thread.nextCursor,
  };
}

export function mergeOlderPage(thread: Thread, page: Thread): Thread {
  return {
    ...mergeComments({ ...thread, nextCursor: page.nextCursor }, page.items),
    events: mergeEvents(page.events, thread.events),
    // A poll that overtook the page skipped its comments, so the next one starts before that.
    revision: Math.min(thread.revision, page.revision),
  };
}

/** Drops all but the newest `commentCount` comments, and the events before them. */
export function keepNewestComments(thread: Thread, commentCount: number): Thread {
  const oldest = thread.items.at(-commentCount);
  if (!oldest || oldest === thread.items[0]) return thread;
  return {
    ...thread,
    items: thread.items.slice(-commentCount),
    events: thread.events.filter((event) => event.sequence > oldest.sequence),
    nextCursor: String(oldest.sequence),
  };
}

export function hasReacted(reactions: CommentReaction[], kind: ReactionKind, memberId: string) {
  const people = reactions.find((reaction) => reaction.kind === kind)?.people ?? [];
  return people.some((person) => person.id === memberId);
}

export function applyReaction(thread: Thread, change: ReactionChange, self: ThreadPerson): Thread {
  const { commentId, kind, isSelected } = change;
  const updateReactions = ({ reactions }: Comment) => {
    const hasKind = reactions.some((reaction) => reaction.kind === kind);
    return (hasKind ? reactions : [...reactions, { kind, people: [] }])
      .map((reaction) => {
        if (reaction.kind !== kind) return reaction;
        const others = reaction.people.filter((person) => person.id !== self.id);
        return { kind, people: isSelected ? [...others, self] : others };
      })
      .filter((reaction) => reaction.people.length > 0);
  };
  const items = thread.items.map((comment) =>
    comment.id === commentId ? { ...comment, reactions: updateReactions(comment) } : comment,
  );
  return { ...thread, items };
}

/** Includes the user's own comments that were delivered since the last poll. */
export function countComments({ commentCount, items, revision }: Thread): number {
  return commentCount + items.filter((item) => item.sequence > revision && !item.deletedAt).length;
}

export function getReadSequence(thread: Thread, memberId: string): number {
  return thread.readers.find((reader) => reader.id === memberId)?.readSequence ?? 0;
}

/** The loaded comments of other people that came after `readSequence` and are not deleted. */
export function listUnreadComments(thread: Thread, selfId: string, readSequence: number) {
  return thread.items.filter(
    (item) => item.sequence > readSequence && item.authorId !== selfId && !item.deletedAt,
  );
}

/** The people other than its author who have seen `comment`. */
export function listReaders(thread: Thread, comment: Comment): ThreadPerson[] {
  return thread.readers.filter(
    (reader) => reader.id !== comment.authorId && reader.readSequence >= comment.sequence,
  );
}
