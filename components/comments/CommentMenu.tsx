import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import { ActionSheet } from "@/components/ui/ActionSheet";
import { Icon } from "@/components/ui/Icon";
import { IconText } from "@/components/ui/IconText";
import { listCommentActions } from "@/lib/comments/actions";
import { hasReacted } from "@/lib/comments/thread";
import type { DisplayComment } from "@/lib/comments/timeline";
import { formatNameList } from "@/lib/format";
import { colors, opacity, radius, sizes, spacing } from "@/lib/theme";

import { ACTION_APPEARANCES, REACTION_ICONS, REACTION_KINDS } from "./appearance";
import type { RowContext } from "./CommentRow";

type CommentMenuProps = {
  comment: DisplayComment | null;
  context: RowContext;
  onClose: () => void;
};

export function CommentMenu({ comment, context, onClose }: CommentMenuProps) {
  const { t, i18n } = useTranslation();
  const actions = comment
    ? listCommentActions(comment, context.permissions).map((action) => ({
        label: t(ACTION_APPEARANCES[action].labelKey),
        icon: ACTION_APPEARANCES[action].icon,
        destructive: action === "delete" || action === "remove",
        onPress: () => context.runAction(action, comment),
      }))
    : [];
  const readerNames = comment?.readers.map((reader) => reader.name) ?? [];

  return (
    <ActionSheet
      visible={comment !== null}
      onClose={onClose}
      title={comment?.authorName}
      subtitle={comment?.text}
      actions={actions}
    >
      {comment && !comment.delivery && (
        <View style={styles.reactions}>
          {REACTION_KINDS.map((kind) => {
            const isSelected = hasReacted(comment.reactions, kind, context.selfId);
            return (
              <Pressable
                key={kind}
                role="checkbox"
                aria-checked={isSelected}
                aria-label={t(`comments.reactions.${kind}`)}
                onPress={() => {
                  context.toggleReaction(comment, kind);
                  onClose();
                }}
                style={({ pressed }) => [
                  styles.reaction,
                  isSelected && styles.selected,
                  pressed && styles.pressed,
                ]}
              >
                <Icon
                  name={REACTION_ICONS[kind]}
                  size={22}
                  tone={isSelected ? "accent" : "neutral"}
                />
              </Pressable>
            );
          })}
        </View>
      )}
      {readerNames.length > 0 && (
        <View style={styles.readers}>
          <IconText icon="eye">
            {t("comments.seenBy", {
              names: formatNameList(readerNames, i18n.language, readerNames.length),
            })}
          </IconText>
        </View>
      )}
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  reactions: { flexDirection: "row", gap: spacing.sm, padding: spacing.md, paddingTop: spacing.sm },
  reaction: {
    flex: 1,
    height: sizes.button,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.inset,
    borderRadius: radius.full,
    backgroundColor: colors.inset,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.tint },
  pressed: { opacity: opacity.pressed },
  readers: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
