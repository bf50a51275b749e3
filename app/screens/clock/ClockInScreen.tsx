import { DetailHeader } from "@/components/navigation/DetailHeader";
import { Screen } from "@/components/ui/Screen";

export function ClockInScreen() {
  return <Screen header={<DetailHeader title="ClockIn" />} />;
}
