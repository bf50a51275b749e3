import { useMutation, useQueryClient } from "@tanstack/react-query";

import { useMembership } from "@/hooks/session/use-membership";
import { useApi } from "@/hooks/session/use-session";

import { refreshOverdueGroups, storeTask } from "./cache";
import { taskKeys } from "./keys";

/** A manager's action on a task. It takes the reason, and needs a connection. */
export function useTaskSupervision(taskId: string, action: "reopen" | "skip") {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (reason: string) =>
      api.post(`/tasks/{task_id}/${action}`, {
        params: { path: { task_id: taskId } },
        body: { reason },
      }),
    onSuccess(task) {
      storeTask(queryClient, task);
      refreshOverdueGroups(queryClient, task.locationId);
    },
  });
}

export function useSkipMissedTasks(templateId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { locationId } = useMembership();
  return useMutation({
    mutationFn: (reason: string) =>
      api.post("/task-templates/{template_id}/skip-overdue", {
        params: { path: { template_id: templateId } },
        body: { reason },
      }),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: taskKeys.all(locationId) }),
  });
}
