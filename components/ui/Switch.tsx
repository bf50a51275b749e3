import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { colors, durationsMs, radius, shadows } from "@/lib/theme";

const TRACK_WIDTH = 50;
const THUMB_SIZE = 26;
const TRACK_PADDING = 2;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

/** The drawing only. The control is a `ListRow` with `toggle`, so the whole row is the target. */
export function Switch({ value }: { value: boolean }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durationsMs.fast }) },
    ],
  }));
  return (
    <View style={[styles.track, value && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radius.full,
    backgroundColor: colors.control,
  },
  trackOn: { backgroundColor: colors.brand },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
});
