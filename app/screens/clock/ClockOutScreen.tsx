import { DetailHeader } from "@/components/navigation/DetailHeader";
import { Screen } from "@/components/ui/Screen";

export function ClockOutScreen() {
  return <Screen header={<DetailHeader title="ClockOut" />} />;
}
