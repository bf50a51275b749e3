import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef } from "react";

import type { OwnMembership } from "@/lib/api/types";
import { createLocationFilter } from "@/lib/query/query-client";

/** Drops a location's cached data when the user loses it, or their role there changes. */
export function useAccessCleanup(memberships: OwnMembership[]): void {
  const queryClient = useQueryClient();
  const previousMemberships = useRef(memberships);

  useEffect(() => {
    for (const previous of previousMemberships.current) {
      const current = memberships.find(({ id }) => id === previous.id);
      const filter = createLocationFilter(previous.locationId);
      if (!current) queryClient.removeQueries(filter);
      else if (current.role !== previous.role) void queryClient.resetQueries(filter);
    }
    previousMemberships.current = memberships;
  }, [memberships, queryClient]);
}
