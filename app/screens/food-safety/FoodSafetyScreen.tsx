import { DetailHeader } from "@/components/navigation/DetailHeader";
import { Screen } from "@/components/ui/Screen";

export function FoodSafetyScreen() {
  return <Screen header={<DetailHeader title="FoodSafety" />} />;
}
