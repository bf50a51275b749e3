import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { Icon } from "@/components/ui/Icon";
import { durationsMs, spacing } from "@/lib/theme";

const TRIGGER_DISTANCE = 56;

type SwipeToReplyProps = { enabled: boolean; onReply: () => void; children: ReactNode };

/** The swipe goes left: a swipe to the right is the system's back gesture. */
export function SwipeToReply({ enabled, onReply, children }: SwipeToReplyProps) {
  const offset = useSharedValue(0);
  const pan = Gesture.Pan()
    .enabled(enabled)
    .activeOffsetX(-16)
    .failOffsetX(8)
    .failOffsetY([-8, 8])
    .onChange(({ changeX }) => offset.set(clamp(offset.get() + changeX, -TRIGGER_DISTANCE, 0)))
    .onEnd((_, isCompleted) => {
      if (isCompleted && offset.get() <= -TRIGGER_DISTANCE) scheduleOnRN(onReply);
      offset.set(withTiming(0, { duration: durationsMs.fast }));
    });
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const iconStyle = useAnimatedStyle(() => ({ opacity: -offset.get() / TRIGGER_DISTANCE }));

  return (
    <View>
      <Animated.View style={[styles.icon, iconStyle]}>
        <Icon name="corner-up-left" tone="accent" />
      </Animated.View>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: {
    position: "absolute",
    top: 0,
    right: spacing.gutter,
    bottom: 0,
    justifyContent: "center",
  },
});
