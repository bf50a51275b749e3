import { LocationHeader } from "@/components/navigation/LocationHeader";
import { Screen } from "@/components/ui/Screen";

export function TasksScreen() {
  return <Screen header={<LocationHeader title="Tasks" />} />;
}
