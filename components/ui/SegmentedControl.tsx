import { useState } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";

import { colors, radius, shadows, sizes, spacing } from "@/lib/theme";

import { Text } from "./Text";

const THUMB_INSET = 3;

type SegmentedControlProps<Value> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  accessibilityLabel?: string;
};

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: SegmentedControlProps<Value>) {
  const { width, fontScale } = useWindowDimensions();
  const layoutKey = [width, fontScale, ...options.map(({ label }) => label)].join();
  const [wrappedLayoutKey, setWrappedLayoutKey] = useState<string>();
  // Short labels get equal widths and a long one takes more. If one row overflows, there are two columns.
  const minWidth = `${wrappedLayoutKey === layoutKey ? 49 : 84 / options.length}%` as const;

  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent }) => {
              if (nativeEvent.layout.y >= sizes.touchTarget / 2) setWrappedLayoutKey(layoutKey);
            }}
            style={[styles.segment, { minWidth }]}
          >
            {({ pressed }) => (
              <View
                style={[styles.thumb, pressed && styles.pressed, isSelected && styles.selected]}
              >
                <Text variant="label" tone={isSelected ? "brand" : "secondary"} align="center">
                  {option.label}
                </Text>
              </View>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    paddingHorizontal: THUMB_INSET,
    borderRadius: radius.control,
    backgroundColor: colors.track,
  },
  segment: { flexGrow: 1, flexShrink: 1, paddingVertical: THUMB_INSET },
  thumb: {
    minHeight: sizes.touchTarget - 2 * THUMB_INSET,
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radius.tile,
  },
  pressed: { backgroundColor: colors.pressed },
  selected: { backgroundColor: colors.card, boxShadow: shadows.raised },
});
