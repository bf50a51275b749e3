import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import type { Thread } from "@/lib/comments/types";
import { spacing } from "@/lib/theme";

import { TaskHandover } from "./TaskHandover";

type ThreadIntroProps = {
  taskId: string;
  thread: Thread;
  isLoadingOlder: boolean;
  onLoadOlder: () => void;
};

/** What precedes the first row: a way to older comments, or else the handover. */
export function ThreadIntro({ taskId, thread, isLoadingOlder, onLoadOlder }: ThreadIntroProps) {
  const { t } = useTranslation();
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
        <TaskHandover taskId={taskId} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
