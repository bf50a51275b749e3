import {
  ActivityIndicator,
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { colors, radius, sizes, spacing, textColors, type TextTone, tones } from "@/lib/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

type Appearance = { fill: string; pressedFill: string; border?: string; tone: TextTone };

const VARIANTS = {
  primary: { fill: colors.brand, pressedFill: colors.brandPressed, tone: "inverse" },
  secondary: {
    fill: colors.card,
    pressedFill: colors.inset,
    border: colors.outline,
    tone: "primary",
  },
  inverse: { fill: colors.card, pressedFill: colors.track, tone: "brand" },
  danger: { fill: tones.danger.icon, pressedFill: tones.danger.text, tone: "inverse" },
  link: { fill: colors.transparent, pressedFill: colors.pressed, tone: "accent" },
} satisfies Record<string, Appearance>;

const INACTIVE: Appearance = {
  fill: colors.disabled,
  pressedFill: colors.track,
  tone: "secondary",
};
const INACTIVE_LINK: Appearance = { ...VARIANTS.link, tone: "secondary" };

const SIZES = {
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  medium: { minHeight: sizes.button, paddingHorizontal: spacing.xl },
  large: { minHeight: sizes.buttonLarge, paddingHorizontal: spacing.xl },
};

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Truncates a label that contains a user's text. */
  maxLabelLines?: number;
  loading?: boolean;
  disabled?: boolean;
  /** Looks disabled but takes taps, so that `onPress` can show what is missing. */
  blocked?: boolean;
  accessibilityLabel?: string;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "medium",
  icon,
  trailingIcon,
  maxLabelLines,
  loading = false,
  disabled = false,
  blocked = false,
  accessibilityLabel,
  style,
  ...pressableProps
}: ButtonProps) {
  const inactiveAppearance = variant === "link" ? INACTIVE_LINK : INACTIVE;
  const { fill, pressedFill, border, tone }: Appearance =
    disabled || blocked ? inactiveAppearance : VARIANTS[variant];
  const iconSize = size === "small" ? 16 : 18;

  return (
    <Pressable
      {...pressableProps}
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        SIZES[size],
        {
          backgroundColor: pressed ? pressedFill : fill,
          borderColor: border ?? colors.transparent,
        },
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden size="small" color={textColors[tone]} />}
      {!loading && icon && <Icon name={icon} size={iconSize} tone={tone} />}
      <Text
        variant={size === "small" ? "label" : "rowTitle"}
        tone={tone}
        align="center"
        numberOfLines={maxLabelLines}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} tone={tone} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
