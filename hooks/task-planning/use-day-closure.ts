import { useMutation } from "@tanstack/react-query";

import { useMembership } from "@/hooks/session/use-membership";
import { useRefreshLocation } from "@/hooks/session/use-refresh-location";
import { useApi } from "@/hooks/session/use-session";

export function useDayClosure(day: string) {
  const api = useApi();
  const { locationId } = useMembership();
  const onSuccess = useRefreshLocation();
  return {
    skipDay: useMutation({
      mutationFn: (reason: string) =>
        api.post("/tasks/skip-day", { body: { locationId, day, reason } }),
      onSuccess,
    }),
    reopenDay: useMutation({
      mutationFn: () => api.post("/tasks/reopen-day", { body: { locationId, day } }),
      onSuccess,
    }),
  };
}
