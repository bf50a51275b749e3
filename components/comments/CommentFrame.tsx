import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Text } from "@/components/ui/Text";
import type { DisplayComment } from "@/lib/comments/timeline";
import { formatShortName } from "@/lib/format";
import { spacing } from "@/lib/theme";

import { AVATAR_WIDTH } from "./appearance";

type CommentFrameProps = {
  comment: DisplayComment;
  /** The text beside the author's name, such as the time. */
  detail: string;
  isGrouped?: boolean;
  children: ReactNode;
};

/** The avatar and the author's name around a comment's content. */
export function CommentFrame({ comment, detail, isGrouped, children }: CommentFrameProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.frame}>
      <View style={styles.avatar}>{!isGrouped && <Avatar name={comment.authorName} />}</View>
      <View style={styles.content}>
        {!isGrouped && (
          <View style={styles.header}>
            <Text variant="label" numberOfLines={1} style={styles.author}>
              {comment.isOwn ? t("common.you") : formatShortName(comment.authorName)}
            </Text>
            <Text variant="caption" tone="secondary" tabular>
              {comment.delivery ? "" : detail}
            </Text>
          </View>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: "row", gap: spacing.md },
  avatar: { width: AVATAR_WIDTH },
  content: { flex: 1, gap: 2 },
  header: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: spacing.sm },
  author: { flexShrink: 1 },
});
