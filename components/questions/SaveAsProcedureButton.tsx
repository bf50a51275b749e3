import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { useToast } from "@/components/ui/ToastProvider";
import { useQuestionActions } from "@/hooks/questions/use-question-actions";
import type { Question } from "@/lib/questions/types";

/** Saves the reply as a draft and opens it for review, or opens the procedure already saved. */
export function SaveAsProcedureButton({ question }: { question: Question }) {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const { saveAsProcedure } = useQuestionActions(question.id);
  const procedureId = question.savedProcedureId;

  function saveDraft() {
    saveAsProcedure.mutate(undefined, {
      onSuccess({ savedProcedureId }) {
        toast.success(t("questions.reply.saved"));
        if (savedProcedureId) {
          navigation.navigate("ProcedureEditor", { procedureId: savedProcedureId });
        }
      },
      onError: toast.reportError,
    });
  }

  return procedureId ? (
    <Button
      variant="secondary"
      icon="book-open"
      label={t("questions.reply.openProcedure")}
      onPress={() => navigation.navigate("Procedure", { procedureId })}
    />
  ) : (
    <Button
      icon="book-open"
      label={t("questions.reply.saveAsProcedure")}
      loading={saveAsProcedure.isPending}
      onPress={saveDraft}
    />
  );
}
