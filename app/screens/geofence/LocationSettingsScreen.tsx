import { DetailHeader } from "@/components/navigation/DetailHeader";
import { Screen } from "@/components/ui/Screen";

export function LocationSettingsScreen() {
  return <Screen header={<DetailHeader title="LocationSettings" />} />;
}
