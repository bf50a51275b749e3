import { StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ChecklistForm } from "@/components/checklists/ChecklistForm";
import { QueryScreen } from "@/components/query/QueryScreen";
import { useChecklist } from "@/hooks/checklists/use-checklists";

type ChecklistEditorParams = {
  checklistId?: string;
  /** Opened over the task editor, which selects the new checklist on return. */
  isForTask?: boolean;
};

export function ChecklistEditorScreen({ route }: StaticScreenProps<ChecklistEditorParams>) {
  const navigation = useNavigation();
  const { checklistId, isForTask } = route.params;

  function closeEditor(createdChecklistId: string) {
    navigation.dispatch(
      isForTask
        ? StackActions.popTo("TaskEditor", { createdChecklistId }, { merge: true })
        : StackActions.pop(),
    );
  }

  return checklistId ? (
    <SavedChecklistEditor checklistId={checklistId} />
  ) : (
    <ChecklistForm onSaved={closeEditor} />
  );
}

function SavedChecklistEditor({ checklistId }: { checklistId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <QueryScreen title={t("checklists.editor.editTitle")} query={useChecklist(checklistId)}>
      {(checklist) => <ChecklistForm checklist={checklist} onSaved={() => navigation.goBack()} />}
    </QueryScreen>
  );
}
