import type { ReactNode } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";

import { type FontWeight, MAX_FONT_SCALE, spacing, type TextTone, typography } from "@/lib/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

type IconTextProps = {
  icon?: IconName;
  tone?: TextTone;
  weight?: FontWeight;
  variant?: "metadata" | "caption";
  children: ReactNode;
};

/** A line of small text after an icon: a card's metadata, a hint or a field's error. */
export function IconText({
  icon,
  tone = "secondary",
  weight,
  variant = "metadata",
  children,
}: IconTextProps) {
  const firstLineHeight =
    typography[variant].lineHeight * Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);
  return (
    <View style={styles.row}>
      {icon && (
        <View style={[styles.icon, { height: firstLineHeight }]}>
          <Icon name={icon} size={variant === "caption" ? 12 : 14} tone={tone} />
        </View>
      )}
      <Text variant={variant} tone={tone} weight={weight} style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.xs + 1, flexShrink: 1 },
  icon: { justifyContent: "center" },
  text: { flexShrink: 1 },
});
