import type { StaticScreenProps } from "@react-navigation/native";

import { DetailHeader } from "@/components/navigation/DetailHeader";
import { Screen } from "@/components/ui/Screen";

export function TemperatureUnitScreen(_props: StaticScreenProps<{ equipmentId: string }>) {
  return <Screen header={<DetailHeader title="TemperatureUnit" />} />;
}
