import { QueryCache, QueryClient } from "@tanstack/react-query";

import { isAccessError } from "@/lib/api/errors";

export const PROFILE_QUERY_KEY = ["profile"];

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    queryCache: new QueryCache({
      onError(error) {
        // The user may have lost a role or a location, which the profile will show.
        if (isAccessError(error)) void queryClient.refetchQueries({ queryKey: PROFILE_QUERY_KEY });
      },
    }),
    defaultOptions: {
      // The API client retries, and the persisted cache applies the age limit.
      queries: { retry: false, gcTime: Infinity, staleTime: 5000 },
      // Offline, a mutation fails at once instead of waiting unseen.
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
  return queryClient;
}

/** Every query about a location has the location's id as an element of its key. */
export function createLocationFilter(locationId: string) {
  return {
    predicate: ({ queryKey }: { queryKey: readonly unknown[] }) => queryKey.includes(locationId),
  };
}

/** An editor saves every field, so it must start from the server's record and never a cached one. */
export const EDITOR_QUERY_OPTIONS = { gcTime: 0, meta: { persistence: "never" } } as const;
