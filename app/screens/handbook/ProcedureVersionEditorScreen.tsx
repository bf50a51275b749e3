import type { StaticScreenProps } from "@react-navigation/native";

import { EditorBoundary } from "@/components/handbook/EditorBoundary";
import { VersionEditor } from "@/components/handbook/VersionEditor";

type Props = StaticScreenProps<{ procedureId: string; language: string }>;

export function ProcedureVersionEditorScreen({ route }: Props) {
  const { procedureId, language } = route.params;
  return (
    <EditorBoundary key={`${procedureId}.${language}`} procedureId={procedureId}>
      {(procedure) => <VersionEditor procedure={procedure} language={language} />}
    </EditorBoundary>
  );
}
