import { useMemo } from "react";

import { useMembership } from "@/hooks/session/use-membership";
import { useNow } from "@/hooks/use-now";
import type { TaskViewer } from "@/lib/tasks/labels";

export function useTaskViewer(): TaskViewer {
  const { id, location } = useMembership();
  const now = useNow();
  return useMemo(
    () => ({ membershipId: id, timeZone: location.timezone, now }),
    [id, location.timezone, now],
  );
}
