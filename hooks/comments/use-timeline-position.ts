import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useRef, useState } from "react";

import type { TimelineRow } from "@/lib/comments/timeline";

/** Within this share of its height from the end, the list counts as being at the end. */
export const END_THRESHOLD = 0.2;

export type TimelineRef = FlashListRef<TimelineRow>;

/** Tracks whether the reader has left the end of the list, and otherwise keeps the end in view. */
export function useTimelinePosition(listRef: RefObject<TimelineRef | null>) {
  // Undefined until the list has taken its initial position.
  const [isScrolledUp, setIsScrolledUp] = useState<boolean>();
  const lastOffset = useRef(0);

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
      if (isScrolledUp === false)
        listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    },
  };
}
