import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from "react";

import type { TimelineRow } from "@/lib/comments/timeline";

/** Within this share of its height from the end, the list counts as being at the end. */
const END_THRESHOLD = 0.2;
/** For 100 ms after mounting or gaining an older page, FlashList sets the position itself. */
const LIST_SETTLE_MS = 150;

export type TimelineRef = FlashListRef<TimelineRow>;

/**
 * Keeps the end of the list in view until the reader leaves it, and scrolls to a highlighted row.
 * FlashList's `autoscrollToBottomThreshold` is not used: it cancels a scroll to an older page.
 */
export function useTimelinePosition(
  listRef: RefObject<TimelineRef | null>,
  rows: TimelineRow[],
  highlightedId: string | null,
) {
  // Undefined until the list has taken its initial position.
  const [isScrolledUp, setIsScrolledUp] = useState<boolean>();
  const lastOffset = useRef(0);
  const isFollowing = isScrolledUp === false;

  const followRows = useEffectEvent(() => {
    if (isFollowing && highlightedId === null) listRef.current?.scrollToEnd({ animated: true });
  });
  useEffect(() => followRows(), [rows]);

  const index = rows.findIndex((row) => row.key === highlightedId);
  useEffect(() => {
    if (index < 0) return;
    const position = { index, viewPosition: 0.3, animated: true };
    const timer = setTimeout(() => listRef.current?.scrollToIndex(position), LIST_SETTLE_MS);
    return () => clearTimeout(timer);
  }, [index, listRef]);

  function isFarFromEnd(offset: number): boolean {
    const list = listRef.current;
    if (!list) return false;
    const contentHeight = list.getFirstItemOffset() + list.getChildContainerDimensions().height;
    return contentHeight - offset > list.getWindowSize().height * (1 + END_THRESHOLD);
  }

  return {
    isScrolledUp,

    handleLoad: () =>
      setIsScrolledUp(isFarFromEnd(listRef.current?.getAbsoluteLastScrollOffset() ?? 0)),

    handleScroll(offset: number) {
      // The end also moves away when a row arrives or the keyboard opens, which is not leaving it.
      if (!isFarFromEnd(offset)) setIsScrolledUp(false);
      else if (offset < lastOffset.current) setIsScrolledUp(true);
      lastOffset.current = offset;
    },

    /** Called on each frame of the keyboard's animation, and when the composer grows. */
    handleResize() {
      if (isFollowing) listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    },
  };
}
