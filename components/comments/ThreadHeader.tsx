import { useTranslation } from "react-i18next";

import { DetailHeader } from "@/components/navigation/DetailHeader";
import { IconButton } from "@/components/ui/IconButton";
import type { ThreadScope } from "@/hooks/comments/thread-queries";
import { useSetMuted } from "@/hooks/comments/use-comment-mutations";
import { countComments } from "@/lib/comments/thread";
import type { Audience, Thread } from "@/lib/comments/types";

type ThreadHeaderProps = {
  scope: ThreadScope;
  thread?: Thread;
  audience?: Audience;
  queuedCount: number;
};

export function ThreadHeader({ scope, thread, audience, queuedCount }: ThreadHeaderProps) {
  const { t } = useTranslation();
  const setMuted = useSetMuted(scope);
  const commentCount = thread ? countComments(thread) + queuedCount : 0;
  const subtitleParts = [
    commentCount > 0 && t("comments.count", { count: commentCount }),
    audience?.assigneeName && t("comments.audience", { assignee: audience.assigneeName }),
  ];
  return (
    <DetailHeader
      title={audience?.taskTitle ?? t("comments.title")}
      subtitle={subtitleParts.filter(Boolean).join(" · ")}
      right={
        thread && (
          <IconButton
            icon={thread.muted ? "bell-off" : "bell"}
            label={t(thread.muted ? "comments.mute.turnOff" : "comments.mute.turnOn")}
            loading={setMuted.isPending}
            onPress={() => setMuted.mutate(!thread.muted)}
          />
        )
      }
    />
  );
}
