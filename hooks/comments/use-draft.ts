import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useAskForPushPermission } from "@/hooks/notifications/use-push-permission";
import { useEnqueue } from "@/hooks/offline-queue/use-offline-queue";
import { useUserStorage } from "@/hooks/session/use-session";
import { type CommentDraft, EMPTY_DRAFT, hasContent } from "@/lib/comments/draft";
import { getDraftStore } from "@/lib/comments/draft-store";
import { type Mention, resolveMentions } from "@/lib/comments/mentions";
import { playHaptic } from "@/lib/haptics";

import { commentWrite } from "./queued-writes";

export function useDraftStore() {
  return getDraftStore(useUserStorage());
}

export function useDraft(taskId: string): CommentDraft {
  return useStore(useDraftStore().state, (drafts) => drafts[taskId] ?? EMPTY_DRAFT);
}

/** Returns a function that moves the task's draft into the offline queue. */
export function useSendDraft(taskId: string, onQueued: () => void) {
  const { t } = useTranslation();
  const { getDraft, updateDraft } = useDraftStore();
  const enqueue = useEnqueue(commentWrite);
  const askForPushPermission = useAskForPushPermission();

  return async (taskTitle: string, knownMentions: Mention[]) => {
    const draft = getDraft(taskId);
    if (!hasContent(draft)) return;
    const { mentions, ...content } = draft;
    // The server requires a text.
    const text = draft.text.trim() || t("comments.composer.photoCaption");
    const mentionFields = resolveMentions(text, [...mentions, ...knownMentions]);
    // Cleared before the await, so that a double tap sends once.
    updateDraft(taskId, EMPTY_DRAFT);
    const payload = { ...content, ...mentionFields, text, taskTitle, photoPaths: [] };
    if (!(await enqueue(taskId, payload))) return updateDraft(taskId, draft);
    onQueued();
    playHaptic("selection");
    await askForPushPermission();
  };
}
