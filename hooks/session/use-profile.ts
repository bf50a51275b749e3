import { type QueryClient, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import type { Profile, Schemas } from "@/lib/api/types";
import { createRequiredContext } from "@/lib/create-required-context";
import { PROFILE_QUERY_KEY } from "@/lib/query/query-client";
import { MINUTE_MS } from "@/lib/time-zone";

import { useApi, useUserScope } from "./use-session";

export const [ProfileContext, useProfile] = createRequiredContext<Profile>("ProfileContext");

/** The source of `ProfileContext`. Screens call `useProfile`. */
export function useProfileQuery() {
  const { api, initialProfile } = useUserScope();
  return useQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: () => api.get("/me"),
    initialData: initialProfile,
    initialDataUpdatedAt: 0,
    refetchInterval: 5 * MINUTE_MS,
    meta: { persistence: "never" },
  });
}

/** Cancels a running request first, because its older response would overwrite `profile`. */
async function storeProfile(queryClient: QueryClient, profile: Profile) {
  await queryClient.cancelQueries({ queryKey: PROFILE_QUERY_KEY });
  queryClient.setQueryData(PROFILE_QUERY_KEY, profile);
}

/** Call and await it after changing the user's memberships, locations or businesses. */
export function useRefreshProfile() {
  const api = useApi();
  const queryClient = useQueryClient();
  return async () => {
    const profile = await api.get("/me");
    await storeProfile(queryClient, profile);
    return profile;
  };
}

type ProfileChanges = Schemas["UserUpdate"] & Partial<Profile>;

/** Applies the change at once, and rolls it back if the server refuses. */
export function useUpdateProfile() {
  const api = useApi();
  const queryClient = useQueryClient();
  const profile = useProfile();
  return useMutation({
    // Rapid changes reach the server in order.
    scope: { id: "profile" },
    mutationFn: (body: ProfileChanges) => api.patch("/me", { body }),
    async onMutate(changes) {
      await storeProfile(queryClient, { ...profile, ...changes });
      return { previousProfile: profile };
    },
    onError: (_error, _changes, context) =>
      queryClient.setQueryData(PROFILE_QUERY_KEY, context?.previousProfile),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: PROFILE_QUERY_KEY }),
  });
}

/** Waits for the server, so that a form keeps the typed name after a failure. */
export function useSaveName() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (name: string) => api.patch("/me", { body: { name } }),
    async onSuccess(profile) {
      await storeProfile(queryClient, profile);
      // Members, tasks, comments and shifts all show the name.
      void queryClient.invalidateQueries();
    },
  });
}
