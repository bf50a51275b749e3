import {
  applyReaction,
  countComments,
  createQuote,
  keepNewestComments,
  listUnreadComments,
  mergeChanges,
  mergeComments,
  mergeOlderPage,
} from "@/lib/comments/thread";
import type { Thread } from "@/lib/comments/types";
import { createComment, createEvent, createThread } from "@/tests/support/comment-factories";

const DELETED = { text: "", deletedAt: "2027-01-11T07:00:00Z" };
const listSequences = (thread: Thread) => thread.items.map((item) => item.sequence);

test("a poll inserts a comment that arrived before the user's own", () => {
  const thread = mergeComments(createThread([createComment(1)]), [createComment(3)]);
  const merged = mergeChanges(thread, createThread([createComment(2), createComment(3)]));
  expect(listSequences(merged)).toEqual([1, 2, 3]);
});

test("a late response does not undo a newer edit", () => {
  const thread = createThread([createComment(1, { revision: 5, text: "Edited" })]);
  expect(mergeComments(thread, [createComment(1)]).items[0]?.text).toBe("Edited");
});

test("a change to a comment that is not loaded leaves no gap", () => {
  const thread = createThread([createComment(9)], { nextCursor: "9" });
  const merged = mergeChanges(thread, createThread([createComment(2, { revision: 10 })]));
  expect(merged).toMatchObject({ items: [{ sequence: 9 }], nextCursor: "9", revision: 10 });
});

test("deleting a comment that is not loaded removes its text from quotes", () => {
  const original = createComment(2);
  const reply = createComment(9, { replyToId: original.id, replyTo: createQuote(original) });
  const changes = createThread([createComment(2, { revision: 10, ...DELETED })]);
  const merged = mergeChanges(createThread([reply], { nextCursor: "9" }), changes);
  expect(merged.items[0]?.replyTo).toMatchObject({ text: "", deleted: true });
});

test("an older page that a poll overtook is polled again", () => {
  const thread = createThread([createComment(9)], { nextCursor: "9", revision: 12 });
  const merged = mergeOlderPage(thread, createThread([createComment(2)], { revision: 11 }));
  expect(listSequences(merged)).toEqual([2, 9]);
  expect(merged).toMatchObject({ revision: 11, nextCursor: null });
});

test("trimming a thread leaves a cursor to what it drops", () => {
  const thread = createThread(
    [1, 3, 5].map((sequence) => createComment(sequence)),
    {
      events: [createEvent(2), createEvent(4)],
    },
  );
  expect(keepNewestComments(thread, 2)).toMatchObject({
    items: [{ sequence: 3 }, { sequence: 5 }],
    events: [{ sequence: 4 }],
    nextCursor: "3",
  });
});

test("the count includes a comment delivered since the last poll", () => {
  expect(countComments(mergeComments(createThread([createComment(1)]), [createComment(2)]))).toBe(
    2,
  );
});

test("read, own and deleted comments are not unread", () => {
  const items = [
    createComment(1),
    createComment(2, { authorId: "ruta" }),
    createComment(3, DELETED),
  ];
  const thread = createThread([...items, createComment(4)]);
  expect(listUnreadComments(thread, "ruta", 1).map((item) => item.sequence)).toEqual([4]);
});

test("a reaction can be applied twice and then removed", () => {
  const self = { id: "ruta", name: "Rūta" };
  const setLike = (thread: Thread, isSelected: boolean) =>
    applyReaction(thread, { commentId: "comment-1", kind: "like", isSelected }, self);
  const liked = setLike(setLike(createThread([createComment(1)]), true), true);
  expect(liked.items[0]?.reactions).toEqual([{ kind: "like", people: [self] }]);
  expect(setLike(liked, false).items[0]?.reactions).toEqual([]);
});
