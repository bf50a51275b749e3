import type { StaticScreenProps } from "@react-navigation/native";

import { DetailHeader } from "@/components/navigation/DetailHeader";
import { Screen } from "@/components/ui/Screen";

export function ProcedureScreen(_props: StaticScreenProps<{ procedureId: string }>) {
  return <Screen header={<DetailHeader title="Procedure" />} />;
}
