import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { CommentMenu } from "@/components/comments/CommentMenu";
import type { RowContext } from "@/components/comments/CommentRow";
import { ReactionsSheet } from "@/components/comments/ReactionsSheet";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { useToast } from "@/components/ui/ToastProvider";
import { useOfflineQueue } from "@/hooks/offline-queue/use-offline-queue";
import { useMembership } from "@/hooks/session/use-membership";
import { useTranslationLanguages } from "@/hooks/translation/use-translation-languages";
import { useCopyText } from "@/hooks/use-copy-text";
import type { CommentAction } from "@/lib/comments/actions";
import { hasReacted } from "@/lib/comments/thread";
import type { DisplayComment } from "@/lib/comments/timeline";
import { playHaptic } from "@/lib/haptics";

import type { ThreadScope } from "./thread-queries";
import { useDeleteComment, useSetReaction, useUpdateComment } from "./use-comment-mutations";

type SheetName = "menu" | "reactions" | "deletion" | "removal";

/** The callbacks must be stable, or every row re-renders with the screen. */
type CommentActionOptions = Pick<RowContext, "revealComment" | "openPhotos"> & {
  isRecurring: boolean;
  onReply: (comment: DisplayComment) => void;
  onEdit: (comment: DisplayComment) => void;
};

/** What a row can do, and the sheets that those actions open. */
export function useCommentActions(scope: ThreadScope, options: CommentActionOptions) {
  const { isRecurring, onReply, onEdit, revealComment, openPhotos } = options;
  const { t } = useTranslation();
  const toast = useToast();
  const queue = useOfflineQueue();
  const { id: selfId, isManager, location } = useMembership();
  const { mutate: updateComment } = useUpdateComment(scope);
  const { mutate: setReaction } = useSetReaction(scope);
  const { mutateAsync: deleteComment } = useDeleteComment(scope);
  const copyText = useCopyText();
  const canTranslate = useTranslationLanguages().isAvailable ?? false;
  const [translatedIds, setTranslatedIds] = useState<string[]>([]);
  const [sheet, setSheet] = useState<{ name: SheetName; comment: DisplayComment }>();

  const rowContext = useMemo((): RowContext => {
    const handlers: Record<CommentAction, (comment: DisplayComment) => unknown> = {
      reply: onReply,
      edit: onEdit,
      copy: ({ text }) => copyText(text),
      translate: ({ id }) => setTranslatedIds((ids) => [...ids, id]),
      pin: ({ id, text }) => updateComment({ id, text, pinToNextInstance: true }),
      unpin: ({ id, text }) => updateComment({ id, text, pinToNextInstance: false }),
      retry: ({ id }) => queue.retry(id),
      showReactions: (comment) => setSheet({ name: "reactions", comment }),
      delete: (comment) => setSheet({ name: "deletion", comment }),
      remove: (comment) => setSheet({ name: "removal", comment }),
    };
    return {
      selfId,
      timeZone: location.timezone,
      permissions: { isManager, isRecurring, canTranslate },
      translatedIds,
      revealComment,
      openPhotos,
      runAction: (action, comment) => void handlers[action](comment),
      openMenu(comment) {
        playHaptic("impact");
        setSheet({ name: "menu", comment });
      },
      toggleReaction({ id, reactions }, kind) {
        playHaptic("selection");
        setReaction({ commentId: id, kind, isSelected: !hasReacted(reactions, kind, selfId) });
      },
    };
  }, [
    selfId,
    location.timezone,
    isManager,
    isRecurring,
    onReply,
    onEdit,
    revealComment,
    openPhotos,
    queue,
    setReaction,
    updateComment,
    copyText,
    canTranslate,
    translatedIds,
  ]);

  const getComment = (name: SheetName) => (sheet?.name === name ? sheet.comment : null);
  const closeSheet = () => setSheet(undefined);
  const removeQueuedComment = async (id: string) => {
    if (!(await queue.discard(id))) toast.info(t("offlineQueue.tooLate"));
  };

  const actionSheets = (
    <>
      <CommentMenu comment={getComment("menu")} context={rowContext} onClose={closeSheet} />
      <ReactionsSheet reactions={getComment("reactions")?.reactions ?? null} onClose={closeSheet} />
      <ConfirmSheet
        destructive
        visible={sheet?.name === "deletion"}
        onClose={closeSheet}
        title={t("comments.deletion.title")}
        message={t("comments.deletion.message")}
        confirmLabel={t("common.delete")}
        onConfirm={() => sheet && deleteComment(sheet.comment.id)}
      />
      <ConfirmSheet
        destructive
        visible={sheet?.name === "removal"}
        onClose={closeSheet}
        title={t("comments.removalTitle")}
        message={t("offlineQueue.discardMessage")}
        confirmLabel={t("common.remove")}
        onConfirm={() => sheet && removeQueuedComment(sheet.comment.id)}
      />
    </>
  );
  return { rowContext, actionSheets };
}
