import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { IconText } from "@/components/ui/IconText";
import { getThreadOptions } from "@/hooks/comments/thread-queries";
import { useThreadScope } from "@/hooks/comments/use-thread";
import { usePhotoViewer } from "@/hooks/media/use-photo-viewer";
import { useMembership } from "@/hooks/session/use-membership";
import { useNow } from "@/hooks/use-now";
import { toDisplayComment } from "@/lib/comments/timeline";
import { spacing } from "@/lib/theme";

import { CommentPreview } from "./CommentPreview";

/** The comments that the previous instance marked "Show next time". The screen polls them. */
export function TaskHandover({ taskId }: { taskId: string }) {
  const { t } = useTranslation();
  const { id: selfId, location } = useMembership();
  const thread = useQuery(getThreadOptions(useThreadScope(taskId))).data;
  const { openPhotos, photoViewer } = usePhotoViewer();
  const now = useNow();
  if (!thread?.pinned.length) return null;

  return (
    <Card tone="warning" padding="compact" contentStyle={styles.content}>
      <IconText icon="bookmark" tone="warning" weight="semibold">
        {t("comments.handover.title")}
      </IconText>
      {thread.pinned.map((comment) => (
        <CommentPreview
          key={comment.id}
          comment={toDisplayComment(thread, comment, selfId)}
          now={now}
          timeZone={location.timezone}
          onOpenPhotos={openPhotos}
        />
      ))}
      {photoViewer}
    </Card>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm } });
