import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery, useQuery, useQueryClient } from "@tanstack/react-query";

import { useMembership } from "@/hooks/session/use-membership";
import { useApi } from "@/hooks/session/use-session";
import { CURSOR_QUERY_OPTIONS, listPageItems } from "@/lib/api/pagination";
import { createLocationFilter } from "@/lib/query/query-client";

const ATTENDANCE_POLL_INTERVAL_MS = 15_000;

export const shiftKeys = {
  all: ["shifts"],
  current: (locationId: string) => ["shifts", locationId, "current"],
  attendance: (locationId: string, day: string) => ["shifts", locationId, "attendance", day],
  reviewQueue: (locationId: string) => ["shifts", locationId, "review-queue"],
  week: (locationId: string, monday: string) => ["shifts", locationId, "week", monday],
  detail: (locationId: string, shiftId: string) => ["shifts", locationId, "detail", shiftId],
};

/** Returns a function that refreshes whatever shows shifts: also the team list and reports. */
export function useInvalidateShifts() {
  const queryClient = useQueryClient();
  const { predicate: isOfLocation } = createLocationFilter(useMembership().locationId);
  return () =>
    queryClient.invalidateQueries({
      predicate: (query) => query.queryKey[0] === shiftKeys.all[0] || isOfLocation(query),
    });
}

export function useAttendance(day: string) {
  const api = useApi();
  const { locationId } = useMembership();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: shiftKeys.attendance(locationId, day),
    queryFn: () => api.get("/shifts/attendance", { params: { query: { locationId, day } } }),
    refetchInterval: isFocused && ATTENDANCE_POLL_INTERVAL_MS,
  });
}

export function useReviewQueue() {
  const api = useApi();
  const { locationId } = useMembership();
  return useInfiniteQuery({
    queryKey: shiftKeys.reviewQueue(locationId),
    queryFn: ({ pageParam: cursor }) =>
      api.get("/shifts/review-queue", { params: { query: { locationId, cursor } } }),
    ...CURSOR_QUERY_OPTIONS,
    select: listPageItems,
  });
}

export function useOwnWeek(monday: string) {
  const api = useApi();
  const { locationId } = useMembership();
  return useQuery({
    queryKey: shiftKeys.week(locationId, monday),
    queryFn: () => api.get("/shifts/my-week", { params: { query: { locationId, day: monday } } }),
  });
}

export function useShift(shiftId: string) {
  const api = useApi();
  const { locationId } = useMembership();
  return useQuery({
    queryKey: shiftKeys.detail(locationId, shiftId),
    queryFn: () => api.get("/shifts/{shift_id}", { params: { path: { shift_id: shiftId } } }),
  });
}
