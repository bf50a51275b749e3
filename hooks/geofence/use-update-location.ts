import { useMutation } from "@tanstack/react-query";

import { useMembership } from "@/hooks/session/use-membership";
import { useRefreshProfile } from "@/hooks/session/use-profile";
import { useRefreshLocation } from "@/hooks/session/use-refresh-location";
import { useApi } from "@/hooks/session/use-session";
import type { Schemas } from "@/lib/api/types";

export function useUpdateLocation() {
  const api = useApi();
  const refreshProfile = useRefreshProfile();
  const { locationId } = useMembership();
  return useMutation({
    async mutationFn(body: Schemas["LocationUpdate"]) {
      const params = { path: { location_id: locationId } };
      await api.patch("/locations/{location_id}", { params, body });
      await refreshProfile();
    },
    // A new day start or time zone moves the location's tasks.
    onSuccess: useRefreshLocation(),
  });
}
