import { ActivityIndicator, Pressable, StyleSheet, View } from "react-native";

import { colors, opacity, radius, sizes, textColors, type TextTone } from "@/lib/theme";

import { CountBadge } from "./CountBadge";
import { Icon, type IconName } from "./Icon";

const VARIANTS = {
  outlined: { fill: colors.card, tone: "primary" },
  inset: { fill: colors.inset, tone: "neutral" },
  plain: { fill: colors.transparent, tone: "secondary" },
  accent: { fill: colors.accent, tone: "inverse" },
  brand: { fill: colors.brand, tone: "inverse" },
  overlay: { fill: colors.scrim, tone: "inverse" },
} satisfies Record<string, { fill: string; tone: TextTone }>;

type IconButtonProps = {
  icon: IconName;
  /** Read by screen readers; it should mention `badgeCount`. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  badgeCount?: number;
  disabled?: boolean;
  loading?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = "outlined",
  badgeCount = 0,
  disabled = false,
  loading = false,
}: IconButtonProps) {
  const isFilled = variant === "accent" || variant === "brand";
  const { fill, tone } =
    disabled && isFilled
      ? ({ fill: colors.disabled, tone: "secondary" } as const)
      : VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: fill },
        variant === "outlined" && styles.outlined,
        pressed && { opacity: opacity.pressed },
        disabled && !isFilled && { opacity: opacity.disabled },
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={textColors[tone]} />
      ) : (
        <Icon name={icon} tone={tone} />
      )}
      <View style={styles.badge}>
        <CountBadge count={badgeCount} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
  },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  badge: { position: "absolute", top: -4, right: -4 },
});
