import { DetailHeader } from "@/components/navigation/DetailHeader";
import { Screen } from "@/components/ui/Screen";

export function AllLocationsScreen() {
  return <Screen header={<DetailHeader title="AllLocations" />} />;
}
