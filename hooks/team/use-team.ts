import { usePlanUsage } from "@/hooks/plans/use-plan";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";

import { useInvites } from "./use-invites";
import { useMembers } from "./use-members";

export type Team = ReturnType<typeof useTeam>;

/** Everything that the Members view shows. */
export function useTeam() {
  const members = useMembers();
  const invites = useInvites();
  const usage = usePlanUsage();
  useRefetchOnFocus(members);
  useRefetchOnFocus(invites);
  useRefetchOnFocus(usage);
  return {
    members,
    invites,
    usage,
    /** Whether the user is the only member and has invited nobody. */
    isEmpty: members.data?.length === 1 && invites.data?.length === 0,
    refetch: () => Promise.all([members.refetch(), invites.refetch(), usage.refetch()]),
  };
}
