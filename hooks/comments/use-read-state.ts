import { useIsFocused } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { notificationKeys } from "@/hooks/notifications/use-notifications";
import { useMembership } from "@/hooks/session/use-membership";
import { useIsConnected } from "@/hooks/use-connection";
import { getReadSequence, listUnreadComments } from "@/lib/comments/thread";
import type { Thread } from "@/lib/comments/types";

import { getThreadKey, invalidateTaskCounts, type ThreadScope } from "./thread-queries";

function useSendReadMarker(scope: ThreadScope) {
  const { api, queryClient, taskId } = scope;
  return useMutation({
    mutationFn: (commentId: string) =>
      api.put("/tasks/{task_id}/read-marker", {
        params: { path: { task_id: taskId } },
        body: { commentId },
      }),
    onSuccess() {
      invalidateTaskCounts(scope);
      for (const queryKey of [getThreadKey(scope), notificationKeys.all]) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
  }).mutate;
}

/**
 * Moves the read marker as rows come on screen. `isCurrent` is false while `thread` is still the
 * cached one from before the screen opened.
 */
export function useReadState(scope: ThreadScope, thread: Thread, isCurrent: boolean) {
  const selfId = useMembership().id;
  const readSequence = getReadSequence(thread, selfId);
  const [seenSequence, setSeenSequence] = useState(0);

  // The divider marks what was unread on opening. It does not move, and live comments get none.
  const [openingReadSequence] = useState(readSequence);
  const [openingRevision, setOpeningRevision] = useState<number>();
  if (isCurrent && openingRevision === undefined) setOpeningRevision(thread.revision);
  const firstUnreadId = listUnreadComments(thread, selfId, openingReadSequence).find(
    (comment) => comment.sequence <= (openingRevision ?? Infinity),
  )?.id;

  const markerId = listUnreadComments(thread, selfId, readSequence).findLast(
    (comment) => comment.sequence <= seenSequence,
  )?.id;
  const sendReadMarker = useSendReadMarker(scope);
  const isFocused = useIsFocused();
  const isConnected = useIsConnected();
  const canSend = isFocused && isConnected;
  useEffect(() => {
    if (markerId && canSend) sendReadMarker(markerId);
  }, [canSend, markerId, sendReadMarker]);

  return {
    firstUnreadId,
    openingRevision: openingRevision ?? thread.revision,
    newCount: listUnreadComments(thread, selfId, Math.max(readSequence, seenSequence)).length,
    markSeen: (sequence: number) => setSeenSequence((previous) => Math.max(previous, sequence)),
  };
}
