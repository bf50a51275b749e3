import { useMutation, useQueryClient } from "@tanstack/react-query";

import { useMembership } from "@/hooks/session/use-membership";
import { useRefreshProfile } from "@/hooks/session/use-profile";
import { useApi } from "@/hooks/session/use-session";
import type { Schemas } from "@/lib/api/types";
import { createLocationFilter } from "@/lib/query/query-client";

export function useUpdateLocation() {
  const api = useApi();
  const queryClient = useQueryClient();
  const refreshProfile = useRefreshProfile();
  const { locationId } = useMembership();
  return useMutation({
    async mutationFn(body: Schemas["LocationUpdate"]) {
      const params = { path: { location_id: locationId } };
      await api.patch("/locations/{location_id}", { params, body });
      await refreshProfile();
    },
    // A new day start or time zone moves the location's tasks.
    onSuccess: () => void queryClient.invalidateQueries(createLocationFilter(locationId)),
  });
}
