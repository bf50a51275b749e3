import type { StaticScreenProps } from "@react-navigation/native";

import { DetailHeader } from "@/components/navigation/DetailHeader";
import { Screen } from "@/components/ui/Screen";

export function QuestionScreen(_props: StaticScreenProps<{ questionId: string }>) {
  return <Screen header={<DetailHeader title="Question" />} />;
}
