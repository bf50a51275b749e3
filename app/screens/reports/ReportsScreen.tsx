import { DetailHeader } from "@/components/navigation/DetailHeader";
import { Screen } from "@/components/ui/Screen";

export function ReportsScreen() {
  return <Screen header={<DetailHeader title="Reports" />} />;
}
