import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type FontWeight, spacing, type TextTone } from "@/lib/theme";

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
  return (
    <View style={styles.row}>
      {icon && (
        <View style={styles.icon}>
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
  icon: { paddingTop: 2 },
  text: { flexShrink: 1 },
});
