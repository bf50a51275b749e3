import { DetailHeader } from "@/components/navigation/DetailHeader";
import { Screen } from "@/components/ui/Screen";

export function ChecklistsScreen() {
  return <Screen header={<DetailHeader title="Checklists" />} />;
}
