import { LocationHeader } from "@/components/navigation/LocationHeader";
import { Screen } from "@/components/ui/Screen";

export function HandbookScreen() {
  return <Screen header={<LocationHeader title="Handbook" />} />;
}
