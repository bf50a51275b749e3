import { useMutation, useQueryClient } from "@tanstack/react-query";

import { useMembership } from "@/hooks/session/use-membership";
import { useApi } from "@/hooks/session/use-session";
import { useRequestId } from "@/hooks/use-request-id";
import type { Schemas } from "@/lib/api/types";
import type { MachineFormOutput } from "@/lib/team/machine-form";
import type { MachineKind, Member, MemberDetail } from "@/lib/team/members";

import { memberKeys } from "./use-members";

// A change to a member reaches tasks, shifts, invites, temperature units, plan usage, other
// locations and the user's own profile. Each mutation therefore invalidates every query.

function useUpdateCachedMembers() {
  const queryClient = useQueryClient();
  const { locationId } = useMembership();
  return (update: (members: Member[]) => Member[]) =>
    queryClient.setQueryData<Member[]>(
      memberKeys.list(locationId),
      (members) => members && update(members),
    );
}

function useStoreMember() {
  const queryClient = useQueryClient();
  const updateCachedMembers = useUpdateCachedMembers();
  return (member: Member) => {
    updateCachedMembers((members) => [...members.filter(({ id }) => id !== member.id), member]);
    queryClient.setQueryData<MemberDetail>(
      memberKeys.detail(member.locationId, member.id),
      (detail) => detail && { ...detail, ...member },
    );
    void queryClient.invalidateQueries();
  };
}

export function useUpdateMember(memberId: string) {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schemas["MemberUpdate"]) =>
      api.patch("/members/{member_id}", { params: { path: { member_id: memberId } }, body }),
    onSuccess: useStoreMember(),
  });
}

/** Creates a robot or a piece of equipment, or with `memberId` updates it. */
export function useSaveMachine(kind: MachineKind, memberId?: string) {
  const api = useApi();
  const { locationId } = useMembership();
  const getRequestId = useRequestId();
  return useMutation({
    mutationFn({ limits, ...fields }: MachineFormOutput) {
      const body = { ...fields, minC: limits?.minC ?? null, maxC: limits?.maxC ?? null };
      return memberId
        ? api.patch("/members/{member_id}", { params: { path: { member_id: memberId } }, body })
        : api.post("/members", { body: { ...body, id: getRequestId(body), locationId, kind } });
    },
    onSuccess: useStoreMember(),
  });
}

export function useAddMemberToLocation(memberId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (locationId: string) =>
      api.post("/members/{member_id}/locations", {
        params: { path: { member_id: memberId } },
        body: { locationId },
      }),
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}

export function useDeleteMember(memberId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const updateCachedMembers = useUpdateCachedMembers();
  return useMutation({
    mutationFn: () =>
      api.delete("/members/{member_id}", { params: { path: { member_id: memberId } } }),
    onSuccess() {
      updateCachedMembers((members) => members.filter(({ id }) => id !== memberId));
      // The member's own screen is still open, and a refetch would replace it with an error.
      void queryClient.invalidateQueries({
        predicate: ({ queryKey }) => !queryKey.includes(memberId),
      });
    },
  });
}
