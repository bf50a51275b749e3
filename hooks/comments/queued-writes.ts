import { mergeComments } from "@/lib/comments/thread";
import type { CommentQuote, MentionFields } from "@/lib/comments/types";
import { i18n } from "@/lib/i18n";
import { type PhotoPayload, sendWithPhotos } from "@/lib/media/upload-photos";
import type { QueuedWrite } from "@/lib/offline-queue/types";

import { invalidateTaskCounts, updateCachedThread } from "./thread-queries";

export type CommentPayload = MentionFields &
  PhotoPayload & {
    taskTitle: string;
    text: string;
    replyTo: CommentQuote | null;
    pinToNextInstance: boolean;
  };

export const commentWrite: QueuedWrite<CommentPayload> = {
  kind: "comment",

  async send(entry, context) {
    const { id, groupId: taskId, locationId, occurredAt, payload } = entry;
    const comment = await sendWithPhotos(entry, context, (photoPaths) =>
      context.api.post("/tasks/{task_id}/comments", {
        params: { path: { task_id: taskId } },
        body: {
          id,
          occurredAt,
          text: payload.text,
          mentionedMembershipIds: payload.mentionedMembershipIds,
          mentionedRoleTags: payload.mentionedRoleTags,
          mentionsManagers: payload.mentionsManagers,
          replyToId: payload.replyTo?.id,
          pinToNextInstance: payload.pinToNextInstance,
          photoPaths,
        },
      }),
    );
    const scope = { ...context, locationId, taskId };
    updateCachedThread(scope, (thread) => mergeComments(thread, [comment]));
    invalidateTaskCounts(scope);
  },

  describe: ({ text, taskTitle }) => ({
    title: i18n.t("comments.delivery.summary", { text }),
    subtitle: taskTitle,
  }),

  listFiles: (payload) => payload.photos,
};
