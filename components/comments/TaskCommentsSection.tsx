import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";

import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Text } from "@/components/ui/Text";
import { useDraft } from "@/hooks/comments/use-draft";
import { useQueuedComments } from "@/hooks/comments/use-queued-comments";
import { useAudience, useThread, useThreadScope } from "@/hooks/comments/use-thread";
import { usePhotoViewer } from "@/hooks/media/use-photo-viewer";
import { useMembership } from "@/hooks/session/use-membership";
import { useNow } from "@/hooks/use-now";
import {
  countComments,
  EMPTY_THREAD,
  getReadSequence,
  listUnreadComments,
} from "@/lib/comments/thread";
import { toDisplayComment } from "@/lib/comments/timeline";
import type { Comment } from "@/lib/comments/types";
import { describeError, getErrorText } from "@/lib/i18n";
import { colors, spacing } from "@/lib/theme";

import { CommentPreview } from "./CommentPreview";
import { OpenThreadRow, WriteCommentRow } from "./SectionRows";

const POLL_INTERVAL_MS = 5000;
const PREVIEW_COUNT = 2;

/** For Task detail: the latest comments, and a way to write one. */
export function TaskCommentsSection({ taskId }: { taskId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: selfId, location } = useMembership();
  const scope = useThreadScope(taskId);
  const query = useThread(scope, POLL_INTERVAL_MS);
  // Loaded here, so that mentions work if the connection drops before the thread opens.
  useAudience(scope);
  const thread = query.data ?? EMPTY_THREAD;
  const queuedComments = useQueuedComments(taskId, thread);
  const draft = useDraft(taskId);
  const { openPhotos, photoViewer } = usePhotoViewer();
  const previewProps = { now: useNow(), timeZone: location.timezone, onOpenPhotos: openPhotos };

  const toDisplay = (comment: Comment) => toDisplayComment(thread, comment, selfId);
  const delivered = thread.items.filter((comment) => !comment.deletedAt).slice(-PREVIEW_COUNT);
  const latest = [...delivered.map(toDisplay), ...queuedComments].slice(-PREVIEW_COUNT);
  const commentCount = countComments(thread) + queuedComments.length;
  const unreadCount = listUnreadComments(thread, selfId, getReadSequence(thread, selfId)).length;
  const openThread = () => navigation.navigate("CommentThread", { taskId });
  const failure = query.isPaused
    ? getErrorText("offline")
    : query.error && describeError(query.error);

  return (
    <>
      <SectionHeader
        title={t("comments.title")}
        trailing={
          unreadCount > 0 && (
            <Text variant="metadata" weight="semibold" tone="accent">
              {t("comments.newCount", { count: unreadCount })}
            </Text>
          )
        }
      />
      <RowGroup>
        {!query.data && (
          <ListRow
            icon={failure ? "alert-circle" : "message-circle"}
            title={t(failure ? "comments.notLoaded" : "common.loading")}
            titleWeight="medium"
            subtitle={failure ?? undefined}
            onPress={openThread}
          />
        )}
        {latest.map((comment) => (
          <Pressable
            key={comment.id}
            accessible={false}
            tabIndex={-1}
            onPress={openThread}
            style={({ pressed }) => [styles.preview, pressed && styles.pressed]}
          >
            <CommentPreview comment={comment} numberOfLines={4} {...previewProps} />
          </Pressable>
        ))}
        {(commentCount > 0 || thread.events.length > 0) && (
          <OpenThreadRow commentCount={commentCount} onPress={openThread} />
        )}
        <WriteCommentRow
          draftText={draft.text.trim()}
          onPress={() => navigation.navigate("CommentThread", { taskId, compose: true })}
        />
      </RowGroup>
      {photoViewer}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { padding: spacing.md },
  pressed: { backgroundColor: colors.pressed },
});
