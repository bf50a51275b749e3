import { DetailHeader } from "@/components/navigation/DetailHeader";
import { Screen } from "@/components/ui/Screen";

export function AskScreen() {
  return <Screen header={<DetailHeader title="Ask" />} />;
}
