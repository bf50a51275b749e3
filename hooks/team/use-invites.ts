import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { useMembership } from "@/hooks/session/use-membership";
import { useApi } from "@/hooks/session/use-session";
import { useRequestId } from "@/hooks/use-request-id";
import type { Schemas } from "@/lib/api/types";
import type { Invite } from "@/lib/team/invites";

const getInvitesKey = (locationId: string) => ["invites", locationId];

export function useInvites() {
  const api = useApi();
  const { locationId } = useMembership();
  return useQuery({
    queryKey: getInvitesKey(locationId),
    queryFn: async () => (await api.get("/invites", { params: { query: { locationId } } })).items,
    // A code grants access, and the persisted cache is not encrypted.
    meta: { persistence: "never" },
  });
}

function useInviteCache() {
  const queryClient = useQueryClient();
  const queryKey = getInvitesKey(useMembership().locationId);
  return {
    onSuccess: (invite: Invite) =>
      void queryClient.setQueryData<Invite[]>(queryKey, (invites = []) => [
        invite,
        ...invites.filter(({ id }) => id !== invite.id),
      ]),
    // After an SMTP failure the invite exists too, marked as not sent.
    onSettled: () => void queryClient.invalidateQueries({ queryKey }),
  };
}

export function useCreateInvite() {
  const api = useApi();
  const { locationId } = useMembership();
  const getRequestId = useRequestId();
  return useMutation({
    mutationFn: (fields: Omit<Schemas["InviteCreate"], "id" | "locationId">) =>
      api.post("/invites", { body: { ...fields, id: getRequestId(fields), locationId } }),
    ...useInviteCache(),
  });
}

export function useResendInvite(inviteId: string) {
  const api = useApi();
  return useMutation({
    mutationFn: () =>
      api.post("/invites/{invite_id}/resend", {
        params: { path: { invite_id: inviteId } },
        // Each attempt sends an email.
        retry: false,
      }),
    ...useInviteCache(),
  });
}

/** Two steps, because removing the invite unmounts the sheet that confirms its revocation. */
export function useRevokeInvite(inviteId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = getInvitesKey(useMembership().locationId);
  return {
    revoke: () => api.delete("/invites/{invite_id}", { params: { path: { invite_id: inviteId } } }),
    removeFromList: () =>
      queryClient.setQueryData<Invite[]>(queryKey, (invites) =>
        invites?.filter(({ id }) => id !== inviteId),
      ),
  };
}
