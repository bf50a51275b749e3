import { useIsFocused } from "@react-navigation/native";
import { useMutation, useQuery } from "@tanstack/react-query";

import { useEnterNewLocation } from "@/hooks/session/use-enter-new-location";
import { useMembership } from "@/hooks/session/use-membership";
import { useApi } from "@/hooks/session/use-session";
import { useRequestId } from "@/hooks/use-request-id";
import type { Schemas } from "@/lib/api/types";
import { MINUTE_MS } from "@/lib/time-zone";

export function useLocationsOverview() {
  const api = useApi();
  const { businessId, locationId } = useMembership();
  const params = { path: { business_id: businessId } };
  return useQuery({
    // The location id lets a loss of access or ownership drop this data too.
    queryKey: ["locations-overview", locationId],
    queryFn: async () => (await api.get("/businesses/{business_id}/overview", { params })).items,
    refetchInterval: MINUTE_MS,
  });
}

/** The selected location's set-up state and alerts. It has no data for staff. */
export function useLocationSummary() {
  const api = useApi();
  const { locationId, isManager } = useMembership();
  const params = { path: { location_id: locationId } };
  // Being enabled again on focus refetches it, so work done on another screen shows on return.
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: ["location-summary", locationId],
    queryFn: () => api.get("/locations/{location_id}/summary", { params }),
    enabled: isManager && isFocused,
    staleTime: 0,
    refetchInterval: MINUTE_MS,
  });
}

export function useCreateLocation() {
  const api = useApi();
  const { businessId } = useMembership();
  const getRequestId = useRequestId();
  const enterNewLocation = useEnterNewLocation();
  return useMutation({
    mutationFn: (fields: Omit<Schemas["LocationCreate"], "id" | "businessId">) =>
      api.post("/locations", { body: { ...fields, id: getRequestId(fields), businessId } }),
    onSuccess: ({ id }) => enterNewLocation(id, { name: "LocationSettings" }),
  });
}
