import { EMPTY_THREAD } from "@/lib/comments/thread";
import type { Audience, Comment, Thread, TimelineEvent } from "@/lib/comments/types";

const CREATED_AT = "2027-01-11T06:00:00Z";

/** Its id is `comment-<sequence>`. */
export function createComment(sequence: number, fields: Partial<Comment> = {}): Comment {
  return {
    id: `comment-${sequence}`,
    taskInstanceId: "task",
    authorId: "jonas",
    authorName: "Jonas Petraitis",
    sequence,
    revision: sequence,
    text: `Text ${sequence}`,
    mentionedMembershipIds: [],
    mentionedNames: [],
    mentionedRoleTags: [],
    mentionsManagers: false,
    replyToId: null,
    replyTo: null,
    photoPaths: [],
    pinToNextInstance: false,
    reactions: [],
    createdAt: CREATED_AT,
    occurredAt: fields.createdAt ?? CREATED_AT,
    editedAt: null,
    deletedAt: null,
    ...fields,
  };
}

export function createEvent(sequence: number, fields: Partial<TimelineEvent> = {}): TimelineEvent {
  return {
    id: `event-${sequence}`,
    sequence,
    kind: "checked",
    actorId: "jonas",
    actorName: "Jonas Petraitis",
    text: "Flush",
    photoPath: null,
    occurredAt: CREATED_AT,
    receivedAt: CREATED_AT,
    ...fields,
  };
}

export function createThread(items: Comment[], fields: Partial<Thread> = {}): Thread {
  return {
    ...EMPTY_THREAD,
    items,
    revision: Math.max(0, ...items.map((item) => item.revision)),
    commentCount: items.length,
    ...fields,
  };
}

/** The user is "ruta". */
export const AUDIENCE: Audience = {
  taskTitle: "Open the espresso bar",
  locationId: "location",
  recurring: true,
  assigneeName: "Barista",
  people: [
    { id: "ruta", name: "Rūta Kazlauskaitė", role: "staff", roleTags: ["Barista"], onShift: true },
    { id: "egle", name: "Eglė Vaitkutė", role: "staff", roleTags: ["Barista"], onShift: false },
    { id: "jonas", name: "Jonas Petraitis", role: "staff", roleTags: ["barista"], onShift: false },
    { id: "jonas-2", name: "Jonas Žukas", role: "owner", roleTags: [], onShift: false },
    { id: "marta", name: "Marta Balčiūnė", role: "manager", roleTags: [], onShift: true },
  ],
};
