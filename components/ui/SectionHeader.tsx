import type { ReactNode } from "react";
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { opacity, sizes, spacing, type TextTone, typography } from "@/lib/theme";

import { Text } from "./Text";

type SectionHeaderProps = {
  title: string;
  variant?: "overline" | "heading";
  tone?: TextTone;
  detail?: string;
  action?: { label: string; onPress: () => void };
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function SectionHeader({
  title,
  variant = "overline",
  tone,
  detail,
  action,
  trailing,
  style,
}: SectionHeaderProps) {
  return (
    <View style={[styles.header, style]}>
      <Text
        role="heading"
        variant={variant}
        tone={tone ?? (variant === "overline" ? "secondary" : "primary")}
        style={styles.title}
      >
        {title}
      </Text>
      {detail ? (
        <Text variant="metadata" tone="secondary">
          {detail}
        </Text>
      ) : null}
      {trailing}
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          style={({ pressed }) => [styles.action, pressed && styles.pressed]}
        >
          <Text variant="metadata" weight="semibold" tone="accent">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
    paddingTop: spacing.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  // The negative margin keeps a full touch target from making the header taller.
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginVertical: (typography.metadata.lineHeight - sizes.touchTarget) / 2,
    alignItems: "flex-end",
    justifyContent: "center",
  },
  pressed: { opacity: opacity.pressed },
});
