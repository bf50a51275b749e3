import { buildTimeline } from "@/lib/comments/timeline";
import type { Thread } from "@/lib/comments/types";
import { createComment, createEvent, createThread } from "@/tests/support/comment-factories";

function buildRows(thread: Thread, firstUnreadId?: string) {
  const context = { selfId: "ruta", timeZone: "Europe/Vilnius", queuedComments: [] };
  return buildTimeline({ ...context, thread, firstUnreadId });
}

const listKeys = (thread: Thread, firstUnreadId?: string) =>
  buildRows(thread, firstUnreadId).map((row) => row.key);

const listCommentRows = (thread: Thread) =>
  buildRows(thread).filter((row) => row.type === "comment");

test("events and the New divider take their place among the comments", () => {
  const thread = createThread([createComment(1), createComment(3)], { events: [createEvent(2)] });
  expect(listKeys(thread, "comment-3")).toEqual([
    "2027-01-11",
    "comment-1",
    "event-2",
    "unread",
    "comment-3",
  ]);
});

test("days change at the location's midnight", () => {
  const thread = createThread([
    createComment(1, { createdAt: "2027-01-10T21:59:00Z" }),
    createComment(2, { createdAt: "2027-01-10T22:00:00Z" }),
  ]);
  expect(listKeys(thread)).toEqual(["2027-01-10", "comment-1", "2027-01-11", "comment-2"]);
});

test("a day that may continue on an older page has no separator yet", () => {
  expect(listKeys(createThread([createComment(9)], { nextCursor: "9" }))).toEqual(["comment-9"]);
});

test.each([
  ["the same author within 5 minutes", { createdAt: "2027-01-11T06:04:59Z" }, true],
  ["5 minutes later", { createdAt: "2027-01-11T06:05:00Z" }, false],
  ["another author", { authorId: "marta" }, false],
  ["an edit", { editedAt: "2027-01-11T06:01:00Z" }, false],
  ["a late delivery", { occurredAt: "2027-01-11T05:00:00Z" }, false],
])("grouping: %s", (_, fields, expected) => {
  const rows = listCommentRows(createThread([createComment(1), createComment(2, fields)]));
  expect(rows[1]?.isGrouped).toBe(expected);
});

test("Seen by shows under the last own comment that each set of people has seen", () => {
  const items = [1, 2, 3, 4].map((sequence) => createComment(sequence, { authorId: "ruta" }));
  const readers = [
    { id: "jonas", name: "Jonas", readSequence: 2 },
    { id: "marta", name: "Marta", readSequence: 3 },
    { id: "ruta", name: "Rūta", readSequence: 4 },
  ];
  const shownNames = listCommentRows(createThread(items, { readers })).map((row) =>
    row.showsReaders ? row.comment.readers.map((reader) => reader.name) : [],
  );
  expect(shownNames).toEqual([[], ["Jonas", "Marta"], ["Marta"], []]);
});
