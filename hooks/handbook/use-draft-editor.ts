import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { useToast } from "@/components/ui/ToastProvider";
import { hasErrorCode } from "@/lib/api/errors";
import {
  type ConflictChoice,
  type DraftErrors,
  hasSameText,
  type ProcedureDraft,
  resolveConflict,
  validateDraft,
} from "@/lib/handbook/draft";
import type { Procedure, ProcedureText } from "@/lib/handbook/procedures";

import { useStoredDraft } from "./use-stored-draft";

export type DraftEditor = ReturnType<typeof useDraftEditor>;
export type EditorView = "write" | "preview" | "original";

type Submission = {
  requiresBody: boolean;
  save: (draft: ProcedureDraft) => Promise<Procedure | undefined>;
  onSaved: (procedure: Procedure) => void;
};

/**
 * The state of an editor for a procedure or a version. Until the first change it shows `saved`,
 * which follows the server; from then on it shows the stored draft.
 */
export function useDraftEditor(draftKey: string, saved: ProcedureDraft) {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const { draft: storedDraft, isLoaded, isRestored, storeDraft } = useStoredDraft(draftKey);
  const [view, setView] = useState<EditorView>("write");
  const [errors, setErrors] = useState<DraftErrors>({});
  const [conflict, setConflict] = useState<{ stored: ProcedureText; submission: Submission }>();
  const isSaved = useRef(false);
  const draft = storedDraft ?? saved;
  const isDirty = draft !== saved;

  useEffect(() => {
    if (!isDirty) return;
    return navigation.addListener("beforeRemove", () => {
      if (!isSaved.current) toast.info(t("handbook.editor.keptOnPhone"));
    });
  }, [isDirty, navigation, t, toast]);

  function changeDraft(fields: Partial<ProcedureDraft>) {
    const changedDraft = { ...draft, ...fields };
    isSaved.current = false;
    setErrors({});
    storeDraft(hasSameText(changedDraft, saved) ? null : changedDraft);
  }

  function discardDraft() {
    storeDraft(null);
    const undo = { label: t("common.undo"), onPress: () => storeDraft(draft) };
    toast.info(t("handbook.editor.discarded"), { action: undo });
  }

  function markSaved() {
    isSaved.current = true;
    storeDraft(null);
  }

  async function submitDraft(submission: Submission, submittedDraft = draft) {
    const validationErrors = validateDraft(submittedDraft, submission.requiresBody);
    if (validationErrors) {
      setErrors(validationErrors);
      setView("write");
      return toast.error(t("handbook.editor.checkFields"));
    }
    Keyboard.dismiss();
    try {
      const procedure = await submission.save(submittedDraft);
      markSaved();
      if (procedure) submission.onSaved(procedure);
    } catch (error) {
      if (!hasErrorCode(error, "procedure_edit_conflict")) return toast.reportError(error);
      setConflict({ stored: error.details as ProcedureText, submission });
    }
  }

  function chooseResolution(choice: ConflictChoice) {
    if (!conflict) return;
    const fields = resolveConflict(draft, conflict.stored, choice);
    setConflict(undefined);
    setView("write");
    changeDraft(fields);
    if (choice === "mine") void submitDraft(conflict.submission, { ...draft, ...fields });
  }

  return {
    draft,
    isLoaded,
    isRestored,
    errors,
    view,
    setView,
    changeDraft,
    discardDraft,
    markSaved,
    submitDraft,
    conflictingText: conflict?.stored,
    chooseResolution,
    dismissConflict: () => setConflict(undefined),
  };
}
