import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { useMembership } from "@/hooks/session/use-membership";
import { useApi } from "@/hooks/session/use-session";
import { shiftKeys, useInvalidateShifts } from "@/hooks/shifts/use-shifts";
import { useNow } from "@/hooks/use-now";
import type { PositionFix } from "@/lib/adapters/types";
import { toRequestPosition } from "@/lib/clock/device-position";
import { PROFILE_QUERY_KEY } from "@/lib/query/query-client";
import { isExpired } from "@/lib/shifts/hours";
import type { Shift } from "@/lib/shifts/types";
import { MINUTE_MS } from "@/lib/time-zone";

/** The user's open shift at any location of the business. `data` is null off shift. */
export function useCurrentShift() {
  const api = useApi();
  const { locationId } = useMembership();
  const now = useNow();
  return useQuery({
    queryKey: shiftKeys.current(locationId),
    queryFn: () => api.get("/shifts/current", { params: { query: { locationId } } }),
    select: ({ shift }) => (shift && !isExpired(shift, now) ? shift : null),
    refetchInterval: MINUTE_MS,
    meta: { persistence: "essential" },
  });
}

/** Clock actions bypass the offline queue: they need a fresh position and the server's time. */
function useClockMutation<Variables>(mutationFn: (variables: Variables) => Promise<Shift>) {
  const queryClient = useQueryClient();
  const invalidateShifts = useInvalidateShifts();
  const queryKey = shiftKeys.current(useMembership().locationId);
  return useMutation({
    mutationFn,
    async onSuccess(shift) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, { shift: shift.status === "open" ? shift : null });
    },
    // The server may know a newer geofence than the profile has.
    onError: () => void queryClient.invalidateQueries({ queryKey: PROFILE_QUERY_KEY }),
    onSettled: () => void invalidateShifts(),
  });
}

export function useClockIn() {
  const api = useApi();
  const { locationId } = useMembership();
  // One id for every attempt, so a retry after a lost response returns the same shift.
  const [id, setId] = useState(randomUUID);
  return useClockMutation(async (fix: PositionFix) => {
    const body = { id, locationId, position: toRequestPosition(fix) };
    const shift = await api.post("/shifts/clock-in", { body });
    setId(randomUUID());
    return shift;
  });
}

export function useClockOut(shiftId: string) {
  const api = useApi();
  return useClockMutation((fix: PositionFix | null) =>
    api.post("/shifts/clock-out", { body: { shiftId, position: fix && toRequestPosition(fix) } }),
  );
}
