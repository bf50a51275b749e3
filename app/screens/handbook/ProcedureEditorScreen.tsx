import type { StaticScreenProps } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ProcedureEditor } from "@/components/handbook/ProcedureEditor";
import { QueryScreen } from "@/components/query/QueryScreen";
import { useProcedure } from "@/hooks/handbook/use-procedures";

export function ProcedureEditorScreen({ route }: StaticScreenProps<{ procedureId?: string }>) {
  const { procedureId } = route.params;
  if (!procedureId) return <ProcedureEditor />;
  return <SavedProcedureEditor key={procedureId} procedureId={procedureId} />;
}

function SavedProcedureEditor({ procedureId }: { procedureId: string }) {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t("handbook.editor.editTitle")} query={useProcedure(procedureId)}>
      {(procedure) => <ProcedureEditor procedure={procedure} />}
    </QueryScreen>
  );
}
