import type { StaticScreenProps } from "@react-navigation/native";

import { EditorBoundary } from "@/components/handbook/EditorBoundary";
import { ProcedureEditor } from "@/components/handbook/ProcedureEditor";

export function ProcedureEditorScreen({ route }: StaticScreenProps<{ procedureId?: string }>) {
  const { procedureId } = route.params;
  if (!procedureId) return <ProcedureEditor />;
  return (
    <EditorBoundary key={procedureId} procedureId={procedureId}>
      {(procedure) => <ProcedureEditor procedure={procedure} />}
    </EditorBoundary>
  );
}
