import type { StaticScreenProps } from "@react-navigation/native";

import { DetailHeader } from "@/components/navigation/DetailHeader";
import { Screen } from "@/components/ui/Screen";

export function CommentThreadScreen(
  _props: StaticScreenProps<{ taskId: string; commentId?: string }>,
) {
  return <Screen header={<DetailHeader title="CommentThread" />} />;
}
