import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { useQueueEntries } from "@/hooks/offline-queue/use-offline-queue";
import { taskWrite } from "@/hooks/tasks/queued-writes";
import { describeError } from "@/lib/i18n";

/** The work on a task that the server refused, with the reason. A tap leads to Retry and Discard. */
export function RejectedChanges({ taskId }: { taskId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return useQueueEntries(taskWrite, taskId).map(
    (entry) =>
      entry.status === "rejected" && (
        <Banner
          key={entry.id}
          tone="danger"
          title={t("tasks.queue.rejected", { change: taskWrite.describe(entry.payload).title })}
          message={describeError(entry.rejection)}
          onPress={() => navigation.navigate("UnsentChanges")}
        />
      ),
  );
}
