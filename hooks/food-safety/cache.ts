import type { QueryClient } from "@tanstack/react-query";

import type { Pages } from "@/lib/api/pagination";
import { mergeReadings, type TemperatureUnit, type TempLog } from "@/lib/food-safety/readings";

import { foodSafetyKeys } from "./keys";

/** Shows a new or changed `log` at once, then refreshes the location's temperatures. */
export async function storeTempLog(queryClient: QueryClient, log: TempLog) {
  const { locationId, equipmentId } = log;
  const queryKey = foodSafetyKeys.temperatures(locationId);
  // A request that started before the write would overwrite it.
  await queryClient.cancelQueries({ queryKey });

  const updateUnit = (unit: TemperatureUnit) => ({
    ...unit,
    recentLogs: mergeReadings(unit.recentLogs, [log]).filter(({ mistake }) => !mistake),
  });
  queryClient.setQueryData<TemperatureUnit[]>(foodSafetyKeys.units(locationId), (units) =>
    units?.map((unit) => (unit.id === equipmentId ? updateUnit(unit) : unit)),
  );
  // The history is merged by id when it is read, so the last copy of `log` replaces any other.
  queryClient.setQueryData<Pages<TempLog>>(
    foodSafetyKeys.history(locationId, equipmentId),
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) =>
          page === data.pages.at(-1) ? { ...page, items: [...page.items, log] } : page,
        ),
      },
  );
  void queryClient.invalidateQueries({ queryKey });
}
