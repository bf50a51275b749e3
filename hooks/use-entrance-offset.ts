import { useEffect } from "react";
import { Easing, useSharedValue, withTiming } from "react-native-reanimated";

import { durationsMs } from "@/lib/theme";

/** Returns a value that runs from `distance` to 0 on mount, or jumps there under reduce-motion. */
export function useEntranceOffset(distance: number) {
  const offset = useSharedValue(distance);
  useEffect(() => {
    offset.set(withTiming(0, { duration: durationsMs.standard, easing: Easing.out(Easing.cubic) }));
  }, [offset]);
  return offset;
}
