import type { StaticScreenProps } from "@react-navigation/native";

import { DetailHeader } from "@/components/navigation/DetailHeader";
import { Screen } from "@/components/ui/Screen";

export function TaskEditorScreen(_props: StaticScreenProps<{ templateId?: string }>) {
  return <Screen header={<DetailHeader title="TaskEditor" />} />;
}
