import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionSheet } from "@/components/ui/ActionSheet";
import { IconButton } from "@/components/ui/IconButton";
import { ReasonSheet } from "@/components/ui/ReasonSheet";
import { useToast } from "@/components/ui/ToastProvider";
import { useTaskSupervision } from "@/hooks/tasks/use-task-supervision";
import { isFinished } from "@/lib/tasks/rules";
import type { Task } from "@/lib/tasks/types";

const ACTION_ICONS = { reopen: "rotate-ccw", skip: "skip-forward" } as const;

/** A manager's actions on a task, behind a button in the header. */
export function TaskMenu({ task }: { task: Task }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const [sheet, setSheet] = useState<"menu" | "reason" | null>(null);
  // Fixed when the menu opens, so that a colleague's completion cannot turn a skip into a reopen.
  const [action, setAction] = useState<"reopen" | "skip">("skip");
  const supervision = useTaskSupervision(task.id, action);

  function openMenu() {
    setAction(isFinished(task) ? "reopen" : "skip");
    setSheet("menu");
  }

  return (
    <>
      <IconButton icon="more-horizontal" label={t("common.moreActions")} onPress={openMenu} />
      <ActionSheet
        visible={sheet === "menu"}
        onClose={() => setSheet(null)}
        title={task.title}
        actions={[
          {
            icon: ACTION_ICONS[action],
            label: t(`tasks.${action}.label`),
            onPress: () => setSheet("reason"),
          },
          {
            icon: "edit-2",
            label: t("tasks.detail.edit"),
            onPress: () => navigation.navigate("TaskEditor", { templateId: task.templateId }),
          },
        ]}
      />
      <ReasonSheet
        visible={sheet === "reason"}
        onClose={() => setSheet(null)}
        title={t(`tasks.${action}.title`)}
        message={t(`tasks.${action}.message`)}
        placeholder={t(`tasks.${action}.placeholder`)}
        confirmLabel={t(`tasks.${action}.label`)}
        onConfirm={supervision.mutateAsync}
        onDone={() => toast.success(t(`tasks.${action}.result`))}
      />
    </>
  );
}
