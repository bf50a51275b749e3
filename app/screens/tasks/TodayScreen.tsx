import { LocationHeader } from "@/components/navigation/LocationHeader";
import { Screen } from "@/components/ui/Screen";

export function TodayScreen() {
  return <Screen header={<LocationHeader title="Today" />} />;
}
