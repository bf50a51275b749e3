import { useMutation, useMutationState } from "@tanstack/react-query";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useToast } from "@/components/ui/ToastProvider";
import { useMembership } from "@/hooks/session/use-membership";
import type { Schemas } from "@/lib/api/types";
import { applyReaction, mergeComments, type ReactionChange } from "@/lib/comments/thread";
import type { Comment, Thread } from "@/lib/comments/types";

import {
  getThreadKey,
  invalidateTaskCounts,
  type ThreadScope,
  updateCachedThread,
} from "./thread-queries";

const REACTION_MUTATION_KEY = ["comment-reaction"];

function useCommentCallbacks(scope: ThreadScope) {
  const toast = useToast();
  return {
    onSuccess: (comment: Comment) =>
      updateCachedThread(scope, (thread) => mergeComments(thread, [comment])),
    onError: toast.reportError,
  };
}

export function useUpdateComment(scope: ThreadScope) {
  return useMutation({
    mutationFn: ({ id, ...body }: Schemas["CommentUpdate"] & { id: string }) =>
      scope.api.patch("/comments/{comment_id}", { params: { path: { comment_id: id } }, body }),
    ...useCommentCallbacks(scope),
  });
}

export function useDeleteComment(scope: ThreadScope) {
  return useMutation({
    mutationFn: (id: string) =>
      scope.api.delete("/comments/{comment_id}", { params: { path: { comment_id: id } } }),
    onSuccess() {
      invalidateTaskCounts(scope);
      return scope.queryClient.refetchQueries({ queryKey: getThreadKey(scope) });
    },
  });
}

export function useSetReaction(scope: ThreadScope) {
  return useMutation({
    mutationKey: REACTION_MUTATION_KEY,
    // One at a time, so that rapid taps end in the last state.
    scope: { id: "comment-reaction" },
    mutationFn({ commentId, kind, isSelected }: ReactionChange) {
      const path = "/comments/{comment_id}/reactions/{kind}";
      const options = { params: { path: { comment_id: commentId, kind } } };
      return isSelected ? scope.api.put(path, options) : scope.api.delete(path, options);
    },
    ...useCommentCallbacks(scope),
  });
}

/** `thread` with the reactions that the server has not answered yet. */
export function usePendingReactions(thread: Thread): Thread {
  const { id, displayName: name } = useMembership();
  const changes = useMutationState({
    filters: { mutationKey: REACTION_MUTATION_KEY, status: "pending" },
    select: (mutation) => mutation.state.variables as ReactionChange,
  });
  return useMemo(
    () => changes.reduce((result, change) => applyReaction(result, change, { id, name }), thread),
    [changes, id, name, thread],
  );
}

export function useSetMuted(scope: ThreadScope) {
  const { t } = useTranslation();
  const toast = useToast();
  return useMutation({
    mutationFn: (muted: boolean) =>
      scope.api.put("/tasks/{task_id}/mute", {
        params: { path: { task_id: scope.taskId } },
        body: { muted },
      }),
    onSuccess(_, muted) {
      updateCachedThread(scope, (thread) => ({ ...thread, muted }));
      toast.success(t(muted ? "comments.mute.turnedOn" : "comments.mute.turnedOff"));
    },
    onError: toast.reportError,
  });
}
