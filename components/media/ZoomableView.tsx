import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { durationsMs } from "@/lib/theme";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 80;
const TIMING = { duration: durationsMs.standard };

export type SwipeDirection = "left" | "right" | "vertical";

type ZoomableViewProps = {
  children: ReactNode;
  /** Called for a swipe while the content is not zoomed. */
  onSwipe: (direction: SwipeDirection) => void;
};

/** Fills the window. Pinch or double-tap to zoom, and drag to move. */
export function ZoomableView({ children, onSwipe }: ZoomableViewProps) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  /** Animates to `nextScale`, and as near to the offset as keeps the window covered. */
  const animateTransform = (nextScale: number, x: number, y: number) => {
    "worklet";
    const maxX = (width * (nextScale - 1)) / 2;
    const maxY = (height * (nextScale - 1)) / 2;
    scale.set(withTiming(nextScale, TIMING));
    offsetX.set(withTiming(clamp(x, -maxX, maxX), TIMING));
    offsetY.set(withTiming(clamp(y, -maxY, maxY), TIMING));
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const factor = clamp(scale.get() * scaleChange, 1, MAX_SCALE) / scale.get();
      // The point between the fingers stays where it is.
      offsetX.set(offsetX.get() * factor + (focalX - width / 2) * (1 - factor));
      offsetY.set(offsetY.get() * factor + (focalY - height / 2) * (1 - factor));
      scale.set(scale.get() * factor);
    })
    .onEnd(() => animateTransform(scale.get(), offsetX.get(), offsetY.get()));

  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(({ translationX, translationY }, isCompleted) => {
      // A second finger cancels the pan and starts a pinch.
      if (!isCompleted) return;
      const [distanceX, distanceY] = [Math.abs(translationX), Math.abs(translationY)];
      if (scale.get() === 1 && Math.max(distanceX, distanceY) > SWIPE_DISTANCE) {
        const horizontalDirection = translationX < 0 ? "left" : "right";
        scheduleOnRN(onSwipe, distanceY > distanceX ? "vertical" : horizontalDirection);
      }
      animateTransform(scale.get(), offsetX.get(), offsetY.get());
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd(({ x, y }) => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      animateTransform(
        nextScale,
        (x - width / 2) * (1 - nextScale),
        (y - height / 2) * (1 - nextScale),
      );
    });

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.fill}>
        <Animated.View style={[styles.fill, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
