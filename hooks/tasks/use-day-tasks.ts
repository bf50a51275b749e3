import { useIsFocused } from "@react-navigation/native";
import { queryOptions, useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

import { useMembership } from "@/hooks/session/use-membership";
import { useApi } from "@/hooks/session/use-session";
import { useBusinessDay } from "@/hooks/use-now";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { addDays } from "@/lib/business-day";
import { isFinished } from "@/lib/tasks/rules";
import type { Task, TaskDay } from "@/lib/tasks/types";
import { MINUTE_MS } from "@/lib/time-zone";

import { reconcileListedTask } from "./cache";
import { taskKeys } from "./keys";
import { useApplyQueuedChanges } from "./use-queued-changes";

const POLL_INTERVAL_MS = 20_000;
const TOMORROW_POLL_INTERVAL_MS = 10 * MINUTE_MS;

function useDayQueryOptions(day: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { locationId } = useMembership();
  const today = useBusinessDay();
  const isNeededOffline = day === today || day === addDays(today, 1);

  return queryOptions({
    queryKey: taskKeys.day(locationId, day),
    async queryFn(): Promise<TaskDay> {
      const list = await api.get("/tasks", { params: { query: { locationId, day } } });
      return { ...list, items: list.items.map((task) => reconcileListedTask(queryClient, task)) };
    },
    meta: isNeededOffline ? { persistence: "essential" } : undefined,
  });
}

/** Every task of `day` that the user may see, in due order. It polls while the screen is shown. */
export function useDayTasks(day: string) {
  const applyQueuedChanges = useApplyQueuedChanges();
  const query = useQuery({
    ...useDayQueryOptions(day),
    refetchInterval: useIsFocused() && POLL_INTERVAL_MS,
    select: useCallback(
      (list: TaskDay) => ({ ...list, items: list.items.map(applyQueuedChanges) }),
      [applyQueuedChanges],
    ),
  });
  useRefetchOnFocus(query);
  return query;
}

/** Keeps tomorrow's tasks in the cache, for a day that starts without a connection. */
export function usePrefetchTomorrow(): void {
  useQuery({
    ...useDayQueryOptions(addDays(useBusinessDay(), 1)),
    refetchInterval: TOMORROW_POLL_INTERVAL_MS,
    notifyOnChangeProps: [],
  });
}

/** The user's own tasks of the current business day that are neither done nor skipped. */
export function useUnfinishedTasks(): Task[] {
  const { data } = useDayTasks(useBusinessDay());
  return data?.items.filter((task) => task.isOwn && !isFinished(task)) ?? [];
}
