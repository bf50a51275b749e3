import { useMutation, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useAskForPushPermission } from "@/hooks/notifications/use-push-permission";
import { useMembership } from "@/hooks/session/use-membership";
import { useRefreshLocation } from "@/hooks/session/use-refresh-location";
import { useApi } from "@/hooks/session/use-session";
import { taskKeys } from "@/hooks/tasks/keys";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { useRequestId } from "@/hooks/use-request-id";
import { fetchAllPages } from "@/lib/api/pagination";
import { EDITOR_QUERY_OPTIONS } from "@/lib/query/query-client";
import type { TaskFields } from "@/lib/task-planning/task-form";
import type { TaskTemplate } from "@/lib/task-planning/types";

type TemplateStateChange = Partial<Pick<TaskTemplate, "active" | "archived">>;

/** The templates that can still occur, or the archived ones, by title. */
export function useTemplates({ archived }: { archived: boolean }) {
  const api = useApi();
  const { locationId } = useMembership();
  const collator = new Intl.Collator(useTranslation().i18n.language);
  const query = useQuery({
    queryKey: [...taskKeys.all(locationId), "templates", { archived }],
    queryFn: () =>
      fetchAllPages((page) =>
        api.get("/task-templates", { params: { query: { ...page, locationId, archived } } }),
      ),
    select: (templates) =>
      [...templates].sort((first, second) => collator.compare(first.title, second.title)),
  });
  useRefetchOnFocus(query);
  return query;
}

/** True once the server has confirmed that the location has never had a task. */
export function useIsWithoutTasks(): boolean {
  const api = useApi();
  const { locationId } = useMembership();
  const query = useQuery({
    queryKey: [...taskKeys.all(locationId), "has-any-template"],
    queryFn: async () =>
      (await api.get("/task-templates", { params: { query: { locationId, limit: 1 } } }))
        .hasAnyTemplate,
  });
  useRefetchOnFocus(query);
  return query.data === false;
}

export function useTemplate(templateId: string) {
  const api = useApi();
  const { locationId } = useMembership();
  return useQuery({
    ...EDITOR_QUERY_OPTIONS,
    queryKey: [...taskKeys.all(locationId), "template", templateId],
    queryFn: () =>
      api.get("/task-templates/{template_id}", { params: { path: { template_id: templateId } } }),
  });
}

/** Creates a template, or updates the one with `templateId`. */
export function useSaveTemplate(templateId?: string) {
  const api = useApi();
  const { locationId } = useMembership();
  const getRequestId = useRequestId();
  const askForPushPermission = useAskForPushPermission();
  return useMutation({
    mutationFn: (fields: TaskFields) =>
      templateId
        ? api.patch("/task-templates/{template_id}", {
            params: { path: { template_id: templateId } },
            body: fields,
          })
        : api.post("/task-templates", {
            body: { ...fields, id: getRequestId(fields), locationId },
          }),
    // Comments on a task reach its creator.
    onSuccess: () => void askForPushPermission(),
    // After a refusal too: the assignee or the checklist may be gone.
    onSettled: useRefreshLocation(),
  });
}

export function useChangeTemplateState() {
  const api = useApi();
  return useMutation({
    mutationFn: ({ id, ...body }: TemplateStateChange & { id: string }) =>
      api.patch("/task-templates/{template_id}", { params: { path: { template_id: id } }, body }),
    onSuccess: useRefreshLocation(),
  });
}
