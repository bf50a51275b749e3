import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { useToast } from "@/components/ui/ToastProvider";
import { useDeleteChecklist } from "@/hooks/checklists/use-checklists";
import type { Checklist } from "@/lib/checklists/checklist-form";

type DeleteChecklistSheetProps = { checklist?: Checklist; onClose: () => void };

/** Confirms the deletion, or refuses it and names the tasks that use the checklist. */
export function DeleteChecklistSheet({ checklist, onClose }: DeleteChecklistSheetProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const deleteChecklist = useDeleteChecklist();
  const { name, taskTitles = [] } = checklist ?? {};
  const isInUse = taskTitles.length > 0;

  async function confirmDeletion(checklistId: string) {
    await deleteChecklist.mutateAsync(checklistId);
    toast.success(t("checklists.deletion.result"));
  }

  return (
    <ConfirmSheet
      visible={checklist !== undefined}
      onClose={onClose}
      title={t(isInUse ? "checklists.deletion.inUseTitle" : "checklists.deletion.title", { name })}
      message={t(isInUse ? "checklists.deletion.inUseMessage" : "checklists.deletion.message")}
      confirmLabel={t("common.delete")}
      destructive
      confirmDisabled={isInUse}
      onConfirm={() => checklist && confirmDeletion(checklist.id)}
    >
      <RowGroup>
        {taskTitles.map((title, index) => (
          <ListRow key={index} icon="check-square" title={title} titleWeight="medium" />
        ))}
      </RowGroup>
    </ConfirmSheet>
  );
}
