import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { colors, opacity, radius, sizes, spacing } from "@/lib/theme";

type FinishedToggleProps = {
  taskCount: number;
  expanded: boolean;
  onChange: (expanded: boolean) => void;
};

export function FinishedToggle({ taskCount, expanded, onChange }: FinishedToggleProps) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-expanded={expanded}
      onPress={() => onChange(!expanded)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Icon name="check-circle" size={18} tone="success" />
      <Text variant="label" tone="secondary" style={styles.title}>
        {t("tasks.today.finished")}
      </Text>
      <Text variant="label" tone="secondary" tabular>
        {taskCount}
      </Text>
      <Icon name={expanded ? "chevron-up" : "chevron-down"} size={18} tone="secondary" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.track,
  },
  title: { flex: 1 },
  pressed: { opacity: opacity.pressed },
});
