import { useQueryClient } from "@tanstack/react-query";

import { createLocationFilter } from "@/lib/query/query-client";

import { useMembership } from "./use-membership";

/** Returns a function that refreshes every query of the selected location, without waiting. */
export function useRefreshLocation() {
  const queryClient = useQueryClient();
  const { locationId } = useMembership();
  return () => void queryClient.invalidateQueries(createLocationFilter(locationId));
}
