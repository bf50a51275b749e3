import { DetailHeader } from "@/components/navigation/DetailHeader";
import { Screen } from "@/components/ui/Screen";

export function SettingsScreen() {
  return <Screen header={<DetailHeader title="Settings" />} />;
}
