import { DetailHeader } from "@/components/navigation/DetailHeader";
import { Screen } from "@/components/ui/Screen";

export function ModulesScreen() {
  return <Screen header={<DetailHeader title="Modules" />} />;
}
