import { useInfiniteQuery } from "@tanstack/react-query";

import { useMembership } from "@/hooks/session/use-membership";
import { useApi } from "@/hooks/session/use-session";
import { CURSOR_QUERY_OPTIONS, listPageItems } from "@/lib/api/pagination";
import type { Schemas } from "@/lib/api/types";

import { foodSafetyKeys } from "./keys";

export function useChecks(kind: Schemas["CheckKind"]) {
  const api = useApi();
  const { locationId } = useMembership();
  return useInfiniteQuery({
    queryKey: foodSafetyKeys.checks(locationId, kind),
    queryFn: ({ pageParam }) =>
      api.get("/checks", { params: { query: { locationId, kind, cursor: pageParam } } }),
    ...CURSOR_QUERY_OPTIONS,
    select: listPageItems,
    staleTime: 0,
  });
}
