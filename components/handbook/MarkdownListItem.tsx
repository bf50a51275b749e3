import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { colors, radius, spacing, typography } from "@/lib/theme";

type MarkdownListItemProps = {
  /** Without it the item has a bullet. */
  stepNumber?: number;
  /** Set for `[ ]` and `[x]` items. */
  checked?: boolean;
  highlighted?: boolean;
  children: ReactNode;
};

export function MarkdownListItem({
  stepNumber,
  checked,
  highlighted,
  children,
}: MarkdownListItemProps) {
  return (
    <View style={styles.item}>
      {stepNumber !== undefined && (
        <View style={[styles.marker, styles.step, highlighted && styles.highlightedStep]}>
          <Text variant="caption" weight="bold" tone={highlighted ? "inverse" : "neutral"} tabular>
            {stepNumber}
          </Text>
        </View>
      )}
      {checked !== undefined && (
        <View style={styles.marker}>
          <Icon name={checked ? "check-square" : "square"} size={16} tone="secondary" />
        </View>
      )}
      {stepNumber === undefined && checked === undefined && (
        <View style={styles.marker}>
          <View style={styles.bullet} />
        </View>
      )}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const MARKER_SIZE = typography.body.lineHeight;

const styles = StyleSheet.create({
  item: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
  marker: {
    minWidth: MARKER_SIZE,
    minHeight: MARKER_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  step: { paddingHorizontal: spacing.xs, borderRadius: radius.full, backgroundColor: colors.inset },
  highlightedStep: { backgroundColor: colors.accent },
  bullet: { width: 5, height: 5, borderRadius: radius.full, backgroundColor: colors.textSecondary },
  content: { flex: 1, gap: spacing.sm },
});
