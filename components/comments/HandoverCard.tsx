import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { IconText } from "@/components/ui/IconText";
import type { DisplayComment } from "@/lib/comments/timeline";
import { spacing } from "@/lib/theme";

import { CommentPreview } from "./CommentPreview";

type HandoverCardProps = Omit<ComponentProps<typeof CommentPreview>, "comment"> & {
  comments: DisplayComment[];
};

/** The comments that the previous instance marked "Show next time". */
export function HandoverCard({ comments, ...previewProps }: HandoverCardProps) {
  const { t } = useTranslation();
  if (comments.length === 0) return null;
  return (
    <Card tone="warning" padding="compact" contentStyle={styles.content}>
      <IconText icon="bookmark" tone="warning" weight="semibold">
        {t("comments.handover.title")}
      </IconText>
      {comments.map((comment) => (
        <CommentPreview key={comment.id} comment={comment} {...previewProps} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm } });
