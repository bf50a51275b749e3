import { useState } from "react";
import { useTranslation } from "react-i18next";

import { EarlierTasksRow } from "@/components/tasks/EarlierTasksRow";
import { ListRow } from "@/components/ui/ListRow";
import { ReasonSheet } from "@/components/ui/ReasonSheet";
import { RowGroup } from "@/components/ui/RowGroup";
import { useToast } from "@/components/ui/ToastProvider";
import { useDayClosure } from "@/hooks/task-planning/use-day-closure";
import { useOverdueGroups } from "@/hooks/tasks/use-overdue-tasks";
import { formatDay } from "@/lib/format";

/** The rows under a day's tasks: earlier overdue tasks, and skipping or reopening the day. */
export function DayActions({ day, isClosed }: { day: string; isClosed: boolean }) {
  const { t, i18n } = useTranslation();
  const toast = useToast();
  const earlierCount = useOverdueGroups().data?.taskCount ?? 0;
  const { skipDay, reopenDay } = useDayClosure(day);
  const [isSheetVisible, setSheetVisible] = useState(false);

  function submitReopening() {
    reopenDay.mutate(undefined, {
      onSuccess: () => toast.success(t("taskPlanning.reopenDay.result")),
      onError: toast.reportError,
    });
  }

  return (
    <>
      <RowGroup>
        {earlierCount > 0 && <EarlierTasksRow taskCount={earlierCount} />}
        {isClosed ? (
          <ListRow
            icon="rotate-ccw"
            title={t("taskPlanning.reopenDay.label")}
            chevron={false}
            disabled={reopenDay.isPending}
            onPress={submitReopening}
          />
        ) : (
          <ListRow
            icon="skip-forward"
            title={t("taskPlanning.skipDay.label")}
            subtitle={t("taskPlanning.skipDay.hint")}
            onPress={() => setSheetVisible(true)}
          />
        )}
      </RowGroup>
      <ReasonSheet
        visible={isSheetVisible}
        onClose={() => setSheetVisible(false)}
        title={t("taskPlanning.skipDay.title")}
        message={t("taskPlanning.skipDay.message", { day: formatDay(day, i18n.language, "long") })}
        placeholder={t("taskPlanning.skipDay.placeholder")}
        confirmLabel={t("taskPlanning.skipDay.confirm")}
        onConfirm={skipDay.mutateAsync}
        onDone={() => toast.success(t("taskPlanning.skipDay.result"))}
      />
    </>
  );
}
