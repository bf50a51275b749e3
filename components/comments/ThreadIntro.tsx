import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { useMembership } from "@/hooks/session/use-membership";
import { toDisplayComment } from "@/lib/comments/timeline";
import type { Thread } from "@/lib/comments/types";
import { spacing } from "@/lib/theme";

import { HandoverCard } from "./HandoverCard";

type ThreadIntroProps = Omit<ComponentProps<typeof HandoverCard>, "comments"> & {
  thread: Thread;
  isLoadingOlder: boolean;
  onLoadOlder: () => void;
};

/** What precedes the first row: a way to older comments, or else the handover. */
export function ThreadIntro({
  thread,
  isLoadingOlder,
  onLoadOlder,
  ...cardProps
}: ThreadIntroProps) {
  const { t } = useTranslation();
  const selfId = useMembership().id;
  if (!thread.nextCursor && thread.pinned.length === 0) return null;
  return (
    <View style={styles.intro}>
      {thread.nextCursor ? (
        <Button
          variant="link"
          label={t("comments.loadOlder")}
          loading={isLoadingOlder}
          onPress={onLoadOlder}
        />
      ) : (
        <HandoverCard
          {...cardProps}
          comments={thread.pinned.map((comment) => toDisplayComment(thread, comment, selfId))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
