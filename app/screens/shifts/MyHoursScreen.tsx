import { DetailHeader } from "@/components/navigation/DetailHeader";
import { Screen } from "@/components/ui/Screen";

export function MyHoursScreen() {
  return <Screen header={<DetailHeader title="MyHours" />} />;
}
