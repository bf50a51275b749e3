import { Pressable, StyleSheet } from "react-native";

import { colors, opacity, radius, sizes, spacing } from "@/lib/theme";

import { Badge } from "./Badge";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

type ChipProps = {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Without it the chip is a static label. */
  onPress?: () => void;
  selected?: boolean;
  /** Defaults to "checkbox" when `selected` is given, else to "button". */
  role?: "button" | "checkbox" | "radio";
  /** A circle for a label of a few letters, such as a weekday. */
  round?: boolean;
  accessibilityLabel?: string;
};

export function Chip({
  label,
  icon,
  trailingIcon,
  onPress,
  selected,
  role = selected === undefined ? "button" : "checkbox",
  round,
  accessibilityLabel,
}: ChipProps) {
  if (!onPress) return <Badge label={label} icon={icon} style={styles.static} />;

  const tone = selected ? "inverse" : "neutral";
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === "button" ? undefined : Boolean(selected)}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.chip,
        round && styles.round,
        selected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="label" tone={tone} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} tone={tone} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  static: { backgroundColor: colors.card },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs + 2,
    minWidth: sizes.touchTarget,
    maxWidth: "100%",
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg - 2,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  round: { paddingHorizontal: 0 },
  selected: { backgroundColor: colors.brand, borderColor: colors.brand },
  label: { flexShrink: 1 },
  pressed: { opacity: opacity.pressed },
});
