import { StyleSheet, View } from "react-native";

import { radius, spacing, type Tone, tones } from "@/lib/theme";

import { Text } from "./Text";

const MAX_COUNT = 99;

/** Renders nothing for a count of 0. */
export function CountBadge({ count, tone = "accent" }: { count: number; tone?: Tone }) {
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].icon }]}>
      <Text variant="caption" weight="bold" tone="inverse" tabular maxFontSizeMultiplier={1.3}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: spacing.xs + 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
  },
});
