import { useMutation, useQuery } from "@tanstack/react-query";

import { useMembership } from "@/hooks/session/use-membership";
import { useRefreshProfile } from "@/hooks/session/use-profile";
import { useApi } from "@/hooks/session/use-session";
import type { Schemas } from "@/lib/api/types";

export function usePlanUsage() {
  const api = useApi();
  const { businessId, locationId } = useMembership();
  return useQuery({
    queryKey: ["plan-usage", locationId],
    queryFn: () =>
      api.get("/businesses/{business_id}/usage", { params: { path: { business_id: businessId } } }),
  });
}

/** Stays pending until the profile shows the change, so `variables` can be shown until then. */
export function useUpdateBusiness(businessId: string) {
  const api = useApi();
  return useMutation({
    // Rapid changes reach the server in order.
    scope: { id: `business-${businessId}` },
    mutationFn: (body: Schemas["BusinessUpdate"]) =>
      api.patch("/businesses/{business_id}", {
        params: { path: { business_id: businessId } },
        body,
      }),
    onSuccess: useRefreshProfile(),
  });
}
