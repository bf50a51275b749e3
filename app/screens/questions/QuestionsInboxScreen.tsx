import { DetailHeader } from "@/components/navigation/DetailHeader";
import { Screen } from "@/components/ui/Screen";

export function QuestionsInboxScreen() {
  return <Screen header={<DetailHeader title="QuestionsInbox" />} />;
}
