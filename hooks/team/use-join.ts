import { useMutation } from "@tanstack/react-query";

import { useEnterNewLocation } from "@/hooks/session/use-enter-new-location";
import { useApi } from "@/hooks/session/use-session";

/** A mutation, not a query: a wrong code counts against a rate limit, so it is never refetched. */
export function usePreviewInvite() {
  const api = useApi();
  return useMutation({
    mutationFn: (code: string) => api.post("/invites/preview", { body: { code } }),
  });
}

export function useAcceptInvite(onJoined: () => void) {
  const api = useApi();
  const enterNewLocation = useEnterNewLocation();
  return useMutation({
    mutationFn: (code: string) => api.post("/invites/accept", { body: { code } }),
    // Entering the location unmounts the screen, so a callback passed to `mutate` would not run.
    async onSuccess({ locationId }) {
      await enterNewLocation(locationId);
      onJoined();
    },
  });
}
