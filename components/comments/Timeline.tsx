import { FlashList, type ListRenderItemInfo } from "@shopify/flash-list";
import { type ReactElement, type RefObject, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { type TimelineRef, useTimelinePosition } from "@/hooks/comments/use-timeline-position";
import type { TimelineRow } from "@/lib/comments/timeline";
import { formatRelativeDay } from "@/lib/format";
import { spacing } from "@/lib/theme";

import { CommentRow, type RowContext } from "./CommentRow";
import { EventRow } from "./EventRow";
import { LatestButton } from "./LatestButton";
import { TimelineDivider } from "./TimelineDivider";

type TimelineProps = {
  listRef: RefObject<TimelineRef | null>;
  rows: TimelineRow[];
  context: RowContext;
  /** The calendar date at the location. */
  today: string;
  /** The list scrolls to this comment and marks it. */
  highlightedId: string | null;
  /** The comments of others below the last row that has been on screen. */
  newCount: number;
  header: ReactElement | null;
  onSeen: (sequence: number) => void;
  onStartReached: () => void;
};

export function Timeline(props: TimelineProps) {
  const { listRef, rows, context, today, highlightedId, newCount } = props;
  const { t, i18n } = useTranslation();
  const { isScrolledUp, handleLoad, handleScroll, handleResize } = useTimelinePosition(
    listRef,
    rows,
    highlightedId,
  );
  const [initialIndex] = useState(() => {
    const unreadIndex = rows.findIndex((row) => row.type === "unread");
    // The row above the divider shows where the reader left off.
    return unreadIndex < 0 ? rows.length - 1 : Math.max(unreadIndex - 1, 0);
  });

  const renderRow = useCallback(
    ({ item: row }: ListRenderItemInfo<TimelineRow>) => {
      switch (row.type) {
        case "comment":
          return (
            <CommentRow row={row} isHighlighted={row.key === highlightedId} context={context} />
          );
        case "event":
          return <EventRow event={row.event} context={context} />;
        case "day":
          return <TimelineDivider label={formatRelativeDay(row.day, today, i18n.language)} />;
        case "unread":
          return <TimelineDivider accent label={t("comments.new")} />;
      }
    },
    [context, highlightedId, i18n.language, t, today],
  );

  return (
    <View onLayout={handleResize} style={styles.timeline}>
      <FlashList
        ref={listRef}
        testID="timeline"
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        initialScrollIndex={initialIndex}
        ListHeaderComponent={props.header}
        onStartReached={props.onStartReached}
        onStartReachedThreshold={1}
        onViewableItemsChanged={({ viewableItems }) =>
          props.onSeen(Math.max(0, ...viewableItems.map(({ item }) => item?.sequence ?? 0)))
        }
        onScroll={(event) => handleScroll(event.nativeEvent.contentOffset.y)}
        onLoad={handleLoad}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isScrolledUp && (
        <LatestButton
          newCount={newCount}
          onPress={() => listRef.current?.scrollToEnd({ animated: true })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { flex: 1 },
  content: { paddingBottom: spacing.md },
});
