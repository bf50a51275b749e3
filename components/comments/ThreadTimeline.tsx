import { type RefObject, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { EmptyState } from "@/components/ui/EmptyState";
import type { ThreadScope } from "@/hooks/comments/thread-queries";
import { usePendingReactions } from "@/hooks/comments/use-comment-mutations";
import { useOlderComments } from "@/hooks/comments/use-older-comments";
import { useReadState } from "@/hooks/comments/use-read-state";
import type { TimelineRef } from "@/hooks/comments/use-timeline-position";
import { useNow } from "@/hooks/use-now";
import { buildTimeline, type DisplayComment } from "@/lib/comments/timeline";
import type { Thread } from "@/lib/comments/types";
import { toWallClock } from "@/lib/time-zone";

import type { RowContext } from "./CommentRow";
import { ThreadIntro } from "./ThreadIntro";
import { Timeline } from "./Timeline";

type ThreadTimelineProps = {
  scope: ThreadScope;
  thread: Thread;
  /** False while `thread` is the cached one from before the screen opened. */
  isCurrent: boolean;
  queuedComments: DisplayComment[];
  context: RowContext;
  highlightedId: string | null;
  listRef: RefObject<TimelineRef | null>;
};

/** Connects the timeline to paging, pending reactions and the read marker. */
export function ThreadTimeline(props: ThreadTimelineProps) {
  const { scope, queuedComments, context } = props;
  const { selfId, timeZone } = context;
  const { t } = useTranslation();
  const now = useNow();
  const thread = usePendingReactions(props.thread);
  const olderComments = useOlderComments(scope);
  const { firstUnreadId, openingRevision, newCount, markSeen } = useReadState(
    scope,
    thread,
    props.isCurrent,
  );
  const rows = useMemo(
    () => buildTimeline({ thread, queuedComments, selfId, timeZone, firstUnreadId }),
    [firstUnreadId, queuedComments, selfId, thread, timeZone],
  );

  const loadOlder = () => {
    if (thread.nextCursor && !olderComments.isPending) olderComments.mutate();
  };
  const intro = (
    <ThreadIntro
      thread={thread}
      taskId={scope.taskId}
      isLoadingOlder={olderComments.isPending}
      onLoadOlder={loadOlder}
    />
  );

  if (rows.length === 0) {
    return (
      <ScrollView style={styles.empty} contentContainerStyle={styles.emptyContent}>
        {intro}
        <EmptyState
          icon="message-circle"
          title={t("comments.empty.title")}
          message={t("comments.empty.message")}
        />
      </ScrollView>
    );
  }
  return (
    <Timeline
      // If the first refresh of a cached thread brings unread comments, it opens again at them.
      key={firstUnreadId ? openingRevision : undefined}
      listRef={props.listRef}
      rows={rows}
      context={context}
      today={toWallClock(now, timeZone).day}
      highlightedId={props.highlightedId}
      newCount={newCount}
      header={intro}
      onSeen={markSeen}
      onStartReached={loadOlder}
    />
  );
}

const styles = StyleSheet.create({ empty: { flex: 1 }, emptyContent: { flexGrow: 1 } });
