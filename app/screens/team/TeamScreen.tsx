import { LocationHeader } from "@/components/navigation/LocationHeader";
import { Screen } from "@/components/ui/Screen";

export function TeamScreen() {
  return <Screen header={<LocationHeader title="Team" />} />;
}
