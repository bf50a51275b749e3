/** Keeps the copies of a task in the lists and in its detail query consistent. */
import type { QueryClient } from "@tanstack/react-query";

import { mapPageItems, type Pages } from "@/lib/api/pagination";
import type { Schemas } from "@/lib/api/types";
import type { ServerTask, TaskDay } from "@/lib/tasks/types";

import { taskKeys } from "./keys";

type OverdueGroups = Schemas["OverdueGroupsResponse"];

/** A slow response can arrive after the result of a later write. */
function pickNewer(received: ServerTask, cached: ServerTask | undefined): ServerTask {
  return cached && cached.revision > received.revision ? cached : received;
}

export function findListedTask(queryClient: QueryClient, locationId: string, taskId: string) {
  const days = queryClient.getQueriesData<TaskDay>({ queryKey: taskKeys.days(locationId) });
  const groups = queryClient.getQueryData<OverdueGroups>(taskKeys.overdueGroups(locationId));
  return [
    ...days.flatMap(([, day]) => day?.items ?? []),
    ...(groups?.items.map((group) => group.latestTask) ?? []),
  ].find((task) => task.id === taskId);
}

/** Writes a task from the server into every query that holds it, and returns the newest copy. */
export function storeTask(queryClient: QueryClient, received: ServerTask): ServerTask {
  const { id, locationId } = received;
  const detailKey = taskKeys.detail(locationId, id);
  const task = pickNewer(received, queryClient.getQueryData(detailKey));
  const replaceTask = (cached: ServerTask) => (cached.id === id ? pickNewer(task, cached) : cached);

  /** One task says nothing about the rest of a list, so the list keeps its age. */
  function updateList<Data>(queryKey: readonly string[], update: (data: Data) => Data) {
    const state = queryClient.getQueryState<Data>(queryKey);
    if (!state?.data) return;
    queryClient.setQueryData(queryKey, update(state.data), { updatedAt: state.dataUpdatedAt });
  }

  queryClient.setQueryData(detailKey, task);
  updateList<TaskDay>(taskKeys.day(locationId, task.businessDay), (day) => ({
    ...day,
    items: day.items.map(replaceTask),
  }));
  updateList<OverdueGroups>(taskKeys.overdueGroups(locationId), (groups) => ({
    ...groups,
    items: groups.items.map((group) => ({ ...group, latestTask: replaceTask(group.latestTask) })),
  }));
  updateList<Pages<ServerTask>>(taskKeys.overdue(locationId, task.templateId), (data) =>
    mapPageItems(data, replaceTask),
  );
  return task;
}

/** Returns the newest copy of a task from a list, and updates its detail query if there is one. */
export function reconcileListedTask(queryClient: QueryClient, received: ServerTask): ServerTask {
  const detailKey = taskKeys.detail(received.locationId, received.id);
  const cached = queryClient.getQueryData<ServerTask>(detailKey);
  const task = pickNewer(received, cached);
  if (cached) queryClient.setQueryData(detailKey, task);
  return task;
}

/** A finished or reopened task changes the counts of earlier overdue tasks. */
export function refreshOverdueGroups(queryClient: QueryClient, locationId: string): void {
  void queryClient.invalidateQueries({ queryKey: taskKeys.overdueGroups(locationId) });
}
