import { useQuery } from "@tanstack/react-query";

import { useMembership } from "@/hooks/session/use-membership";
import { useApi } from "@/hooks/session/use-session";

export const memberKeys = {
  list: (locationId: string) => ["members", locationId],
  detail: (locationId: string, memberId: string) => ["members", locationId, memberId],
};

/** The selected location's people and machines. A manager also gets the deactivated ones. */
export function useMembers() {
  const api = useApi();
  const { locationId } = useMembership();
  return useQuery({
    queryKey: memberKeys.list(locationId),
    queryFn: async () => (await api.get("/members", { params: { query: { locationId } } })).items,
  });
}

export function useMember(memberId: string) {
  const api = useApi();
  const { locationId } = useMembership();
  return useQuery({
    queryKey: memberKeys.detail(locationId, memberId),
    queryFn: () => api.get("/members/{member_id}", { params: { path: { member_id: memberId } } }),
  });
}
