import type { StaticScreenProps } from "@react-navigation/native";

import { DetailHeader } from "@/components/navigation/DetailHeader";
import { Screen } from "@/components/ui/Screen";

export function JoinScreen(_props: StaticScreenProps<{ code?: string }>) {
  return <Screen header={<DetailHeader title="Join" />} />;
}
