import type { StaticScreenProps } from "@react-navigation/native";
import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput, View } from "react-native";

import { DraftComposer } from "@/components/comments/DraftComposer";
import { EditComposer } from "@/components/comments/EditComposer";
import { ThreadHeader } from "@/components/comments/ThreadHeader";
import { ThreadTimeline } from "@/components/comments/ThreadTimeline";
import { QueryBoundary } from "@/components/query/QueryBoundary";
import { Banner } from "@/components/ui/Banner";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { useCommentActions } from "@/hooks/comments/use-comment-actions";
import { useDraftStore } from "@/hooks/comments/use-draft";
import { useCommentHighlight } from "@/hooks/comments/use-older-comments";
import { useQueuedComments } from "@/hooks/comments/use-queued-comments";
import { useAudience, useThread, useThreadScope } from "@/hooks/comments/use-thread";
import type { TimelineRef } from "@/hooks/comments/use-timeline-position";
import { usePhotoViewer } from "@/hooks/media/use-photo-viewer";
import { useMembership } from "@/hooks/session/use-membership";
import { isAccessError } from "@/lib/api/errors";
import { listMentionSuggestions } from "@/lib/comments/mentions";
import { createQuote, EMPTY_THREAD } from "@/lib/comments/thread";
import type { DisplayComment } from "@/lib/comments/timeline";
import { colors, spacing } from "@/lib/theme";

const POLL_INTERVAL_MS = 2000;

/** `commentId` is scrolled to, and `compose` opens the keyboard. */
type Props = StaticScreenProps<{ taskId: string; commentId?: string; compose?: boolean }>;

export function CommentThreadScreen({ route }: Props) {
  const { taskId, commentId, compose } = route.params;
  const { t } = useTranslation();
  const selfId = useMembership().id;
  const scope = useThreadScope(taskId);
  const query = useThread(scope, POLL_INTERVAL_MS);
  const audience = useAudience(scope);
  const queuedComments = useQueuedComments(taskId, query.data);
  const { updateDraft } = useDraftStore();
  const { openPhotos, photoViewer } = usePhotoViewer();
  const { highlightedId, revealComment } = useCommentHighlight(scope);
  const listRef = useRef<TimelineRef>(null);
  const inputRef = useRef<TextInput>(null);
  const [editedComment, setEditedComment] = useState<DisplayComment | null>(null);

  const [openedAt] = useState(Date.now);
  const isCurrent = query.dataUpdatedAt >= openedAt;
  useEffect(() => {
    if (commentId && isCurrent) void revealComment(commentId);
  }, [commentId, isCurrent, revealComment]);

  const startReply = useCallback(
    (comment: DisplayComment) => {
      updateDraft(taskId, { replyTo: createQuote(comment) });
      setEditedComment(null);
      inputRef.current?.focus();
    },
    [taskId, updateDraft],
  );
  const isRecurring = audience?.recurring ?? false;
  const { rowContext, actionSheets } = useCommentActions(scope, {
    isRecurring,
    onReply: startReply,
    onEdit: setEditedComment,
    revealComment,
    openPhotos,
  });
  const suggestions = useMemo(
    () => (audience ? listMentionSuggestions(audience, selfId) : []),
    [audience, selfId],
  );

  const hasAccess = !isAccessError(query.error);
  // Comments written offline show even if the thread has never been loaded.
  const data = query.data ?? (queuedComments.length > 0 ? EMPTY_THREAD : undefined);
  const { error, isFetching, isPaused, refetch } = query;

  return (
    <Screen
      padded={false}
      contentStyle={styles.body}
      header={
        <ThreadHeader
          scope={scope}
          thread={hasAccess ? query.data : undefined}
          audience={audience}
          queuedCount={queuedComments.length}
        />
      }
    >
      <View style={styles.thread}>
        {hasAccess && data && !query.data && (
          <Banner tone="neutral" message={t("comments.notLoaded")} style={styles.notice} />
        )}
        <QueryBoundary
          query={{ data, error, isFetching, isPaused, refetch }}
          skeleton={<Skeleton shape="thread" />}
        >
          {(thread) => (
            <ThreadTimeline
              key={String(thread === EMPTY_THREAD)}
              scope={scope}
              thread={thread}
              isCurrent={isCurrent}
              queuedComments={queuedComments}
              context={rowContext}
              highlightedId={highlightedId}
              listRef={listRef}
            />
          )}
        </QueryBoundary>
      </View>
      {hasAccess && editedComment && (
        <EditComposer
          key={editedComment.id}
          scope={scope}
          comment={editedComment}
          suggestions={suggestions}
          onClose={() => setEditedComment(null)}
        />
      )}
      {hasAccess && !editedComment && (
        <DraftComposer
          taskId={taskId}
          taskTitle={audience?.taskTitle ?? ""}
          isRecurring={isRecurring}
          suggestions={suggestions}
          inputRef={inputRef}
          autoFocus={compose}
          onSend={() => listRef.current?.scrollToEnd({ animated: false })}
        />
      )}
      {actionSheets}
      {photoViewer}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { borderTopWidth: 1, borderTopColor: colors.outline, backgroundColor: colors.card },
  thread: { flex: 1, overflow: "hidden" },
  notice: { margin: spacing.gutter, marginBottom: 0 },
});
