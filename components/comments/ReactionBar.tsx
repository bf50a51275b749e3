import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { hasReacted } from "@/lib/comments/thread";
import type { CommentReaction, ReactionKind } from "@/lib/comments/types";
import { formatNameList } from "@/lib/format";
import { colors, opacity, radius, sizes, spacing } from "@/lib/theme";

import { REACTION_ICONS } from "./appearance";

type ReactionBarProps = {
  reactions: CommentReaction[];
  selfId: string;
  onToggle: (kind: ReactionKind) => void;
  onLongPress: () => void;
};

export function ReactionBar({ reactions, selfId, onToggle, onLongPress }: ReactionBarProps) {
  const { t, i18n } = useTranslation();
  if (reactions.length === 0) return null;
  return (
    <View style={styles.bar}>
      {reactions.map(({ kind, people }) => {
        const isSelected = hasReacted(reactions, kind, selfId);
        const tone = isSelected ? "accent" : "neutral";
        const names = people.map((person) => person.name);
        return (
          <Pressable
            key={kind}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={`${t(`comments.reactions.${kind}`)}: ${formatNameList(names, i18n.language)}`}
            onPress={() => onToggle(kind)}
            onLongPress={onLongPress}
            style={({ pressed }) => [styles.target, pressed && styles.pressed]}
          >
            <View style={[styles.pill, isSelected && styles.selected]}>
              <Icon name={REACTION_ICONS[kind]} size={14} tone={tone} />
              <Text variant="metadata" weight="semibold" tone={tone} tabular>
                {people.length}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps full touch targets from making the comment taller.
  bar: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm, marginVertical: -5 },
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: "center" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs + 1,
    borderRadius: radius.full,
    backgroundColor: colors.inset,
  },
  selected: { backgroundColor: colors.tint },
  pressed: { opacity: opacity.pressed },
});
