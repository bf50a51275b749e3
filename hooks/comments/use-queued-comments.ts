import { useMemo } from "react";

import { useQueueEntries, useQueueState } from "@/hooks/offline-queue/use-offline-queue";
import { useMembership } from "@/hooks/session/use-membership";
import { useIsConnected } from "@/hooks/use-connection";
import type { Delivery, DisplayComment } from "@/lib/comments/timeline";
import type { Thread } from "@/lib/comments/types";
import { describeError } from "@/lib/i18n";
import type { QueueEntry, QueueState } from "@/lib/offline-queue/types";

import { type CommentPayload, commentWrite } from "./queued-writes";

function getDelivery(
  entry: QueueEntry<CommentPayload>,
  transfer: QueueState["transfer"],
  isConnected: boolean,
): Delivery {
  if (entry.status === "rejected")
    return { status: "rejected", reason: describeError(entry.rejection) };
  if (transfer?.entryId === entry.id && transfer.progress > 0) {
    return { status: "uploading", progress: transfer.progress };
  }
  return { status: isConnected ? "sending" : "waiting" };
}

/** The user's comments in the offline queue, except those that `thread` has already received. */
export function useQueuedComments(taskId: string, thread: Thread | undefined): DisplayComment[] {
  const { id: authorId, displayName: authorName } = useMembership();
  const entries = useQueueEntries(commentWrite, taskId);
  const transfer = useQueueState(({ transfer }) =>
    entries.some((entry) => entry.id === transfer?.entryId) ? transfer : null,
  );
  const isConnected = useIsConnected();

  return useMemo(
    () =>
      entries
        .filter((entry) => !thread?.items.some((comment) => comment.id === entry.id))
        .map((entry) => ({
          ...entry.payload,
          id: entry.id,
          authorId,
          authorName,
          createdAt: entry.occurredAt,
          occurredAt: entry.occurredAt,
          editedAt: null,
          deletedAt: null,
          reactions: [],
          readers: [],
          isOwn: true,
          delivery: getDelivery(entry, transfer, isConnected),
        })),
    [authorId, authorName, entries, isConnected, thread, transfer],
  );
}
