import type { StaticScreenProps } from "@react-navigation/native";

import { DetailHeader } from "@/components/navigation/DetailHeader";
import { Screen } from "@/components/ui/Screen";

export function ProcedureEditorScreen(_props: StaticScreenProps<{ procedureId?: string }>) {
  return <Screen header={<DetailHeader title="ProcedureEditor" />} />;
}
