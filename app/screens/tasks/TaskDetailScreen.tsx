import type { StaticScreenProps } from "@react-navigation/native";

import { DetailHeader } from "@/components/navigation/DetailHeader";
import { Screen } from "@/components/ui/Screen";

export function TaskDetailScreen(_props: StaticScreenProps<{ taskId: string }>) {
  return <Screen header={<DetailHeader title="TaskDetail" />} />;
}
