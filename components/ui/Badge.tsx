import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { radius, spacing, type Tone, tones } from "@/lib/theme";

import { IconText } from "./IconText";
import type { IconName } from "./Icon";

type BadgeProps = { label: string; tone?: Tone; icon?: IconName; style?: StyleProp<ViewStyle> };

export function Badge({ label, tone = "neutral", icon, style }: BadgeProps) {
  return (
    // The outer row keeps the badge at its text's width in a column, and centered in a row.
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: tones[tone].badge }, style]}>
        <IconText icon={icon} variant="caption" weight="semibold" tone={tone}>
          {label}
        </IconText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: "row", alignItems: "center", maxWidth: "100%" },
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.card,
  },
});
