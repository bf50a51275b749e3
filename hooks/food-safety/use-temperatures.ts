import {
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";

import { useQueueEntries } from "@/hooks/offline-queue/use-offline-queue";
import { useMembership } from "@/hooks/session/use-membership";
import { useApi } from "@/hooks/session/use-session";
import { CURSOR_QUERY_OPTIONS, listPageItems } from "@/lib/api/pagination";
import {
  mergeReadings,
  type Reading,
  type TempLog,
  toQueuedReading,
} from "@/lib/food-safety/readings";
import { HOUR_MS } from "@/lib/time-zone";

import { storeTempLog } from "./cache";
import { foodSafetyKeys } from "./keys";
import { logTemperatureWrite } from "./queued-writes";

function useUnitsQueryOptions() {
  const api = useApi();
  const { locationId } = useMembership();
  return queryOptions({
    queryKey: foodSafetyKeys.units(locationId),
    queryFn: async () =>
      (await api.get("/temperature-units", { params: { query: { locationId } } })).items,
    meta: { persistence: "essential" },
  });
}

export function useTemperatureUnits() {
  return useQuery({ ...useUnitsQueryOptions(), staleTime: 0 });
}

/** Caches the units and their limits, so that even the first reading can be logged offline. */
export function usePrefetchTemperatureUnits(): void {
  const enabled = useMembership().business.enabledModules.includes("temperatureLog");
  useQuery({ ...useUnitsQueryOptions(), enabled, staleTime: HOUR_MS, notifyOnChangeProps: [] });
}

export function useTemperatureHistory(equipmentId: string) {
  const api = useApi();
  const { locationId } = useMembership();
  return useInfiniteQuery({
    queryKey: foodSafetyKeys.history(locationId, equipmentId),
    queryFn: ({ pageParam }) =>
      api.get("/temp-logs", { params: { query: { equipmentId, cursor: pageParam } } }),
    ...CURSOR_QUERY_OPTIONS,
    select: listPageItems,
    staleTime: 0,
  });
}

/** Returns `logs` together with the unit's queued readings, newest first. */
export function useReadings(equipmentId: string, logs: readonly TempLog[]): Reading[] {
  const membership = useMembership();
  const entries = useQueueEntries(logTemperatureWrite, equipmentId);
  const queuedReadings = entries.map((entry) => toQueuedReading(entry, membership));
  return mergeReadings<Reading>(queuedReadings, logs);
}

export function useMarkMistake() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ logId, reason }: { logId: string; reason: string }) =>
      api.put("/temp-logs/{log_id}/mistake", {
        params: { path: { log_id: logId } },
        body: { reason },
      }),
    onSuccess: (log) => storeTempLog(queryClient, log),
  });
}
