import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { NoAccessState } from "@/components/ui/NoAccessState";
import { Skeleton } from "@/components/ui/Skeleton";
import { getErrorText } from "@/lib/i18n";

import { ignorePress } from "./layout";

export function StatesPage() {
  return (
    <>
      <EmptyState
        icon="check-square"
        title="Add your first task"
        message="Give it to a person or a role, and it shows up on their Today list on the right day."
        action={{ label: "Add a task", icon: "plus", onPress: ignorePress }}
      />
      <ErrorState compact message={getErrorText("server_error")} onRetry={ignorePress} />
      <ErrorState offline message={getErrorText("offline")} onRetry={ignorePress} />
      <NoAccessState />
      <Skeleton shape="detail" count={2} />
      <Skeleton shape="cards" count={2} />
    </>
  );
}
