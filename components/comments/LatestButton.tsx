import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { colors, opacity, radius, shadows, sizes, spacing } from "@/lib/theme";

/** Floats over a thread that is scrolled up. */
export function LatestButton({ newCount, onPress }: { newCount: number; onPress: () => void }) {
  const { t } = useTranslation();
  const hasNew = newCount > 0;
  const label = hasNew
    ? t("comments.newComments", { count: newCount })
    : t("comments.jumpToLatest");
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-live="polite"
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        hasNew ? styles.labelled : styles.plain,
        pressed && styles.pressed,
      ]}
    >
      <Icon name="arrow-down" size={18} tone={hasNew ? "inverse" : "primary"} />
      {hasNew && (
        <Text variant="label" tone="inverse">
          {label}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    bottom: spacing.md,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    borderRadius: radius.full,
    boxShadow: shadows.floating,
  },
  plain: { right: spacing.gutter, backgroundColor: colors.card },
  labelled: { alignSelf: "center", paddingHorizontal: spacing.lg, backgroundColor: colors.accent },
  pressed: { opacity: opacity.pressed },
});
