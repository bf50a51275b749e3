import { useTranslation } from "react-i18next";
import { Pressable, type PressableStateCallbackType, StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { colors, radius, sizes, spacing } from "@/lib/theme";

const getRowStyle = ({ pressed }: PressableStateCallbackType) => [
  styles.row,
  pressed && styles.pressed,
];

export function OpenThreadRow(props: { commentCount: number; onPress: () => void }) {
  const { t } = useTranslation();
  const count = props.commentCount;
  return (
    <Pressable role="button" onPress={() => props.onPress()} style={getRowStyle}>
      <Text variant="label" tone="accent" style={styles.label}>
        {count > 0 ? t("comments.openAll", { count }) : t("comments.openHistory")}
      </Text>
      <Icon name="chevron-right" size={18} color={colors.control} />
    </Pressable>
  );
}

/** Looks like the composer, and opens the thread with the keyboard up. */
export function WriteCommentRow(props: { draftText: string; onPress: () => void }) {
  const { t } = useTranslation();
  const text = props.draftText;
  return (
    <Pressable role="button" onPress={() => props.onPress()} style={getRowStyle}>
      <View style={styles.field}>
        <Icon name="edit-3" size={16} tone="secondary" />
        <Text tone="secondary" numberOfLines={1} style={styles.label}>
          {text ? t("comments.composer.draft", { text }) : t("comments.composer.label")}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + 2,
  },
  pressed: { backgroundColor: colors.pressed },
  label: { flex: 1 },
  field: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.inset,
  },
});
