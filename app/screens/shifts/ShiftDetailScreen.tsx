import type { StaticScreenProps } from "@react-navigation/native";

import { DetailHeader } from "@/components/navigation/DetailHeader";
import { Screen } from "@/components/ui/Screen";

export function ShiftDetailScreen(_props: StaticScreenProps<{ shiftId: string }>) {
  return <Screen header={<DetailHeader title="ShiftDetail" />} />;
}
