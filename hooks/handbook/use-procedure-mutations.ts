import { useMutation, useQueryClient } from "@tanstack/react-query";

import { questionKeys } from "@/hooks/questions/use-questions";
import { useMembership } from "@/hooks/session/use-membership";
import { useApi } from "@/hooks/session/use-session";
import { hasSameText, type ProcedureDraft } from "@/lib/handbook/draft";
import type { Procedure } from "@/lib/handbook/procedures";

import { procedureKeys } from "./use-procedures";

type Status = Procedure["status"];

function useProcedureMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<Procedure | undefined>,
) {
  const queryClient = useQueryClient();
  const { locationId } = useMembership();
  return useMutation({
    mutationFn,
    onSuccess(procedure) {
      if (procedure) {
        queryClient.setQueryData(procedureKeys.detail(locationId, procedure.id), procedure);
      }
      void queryClient.invalidateQueries({ queryKey: procedureKeys.lists(locationId) });
      // Answers show whether their procedure changed, and a version closes its request.
      void queryClient.invalidateQueries({ queryKey: questionKeys.all(locationId) });
    },
  });
}

/** Without `status`, a new procedure is a draft and an existing one keeps its status. */
export function useSaveProcedure() {
  const api = useApi();
  const { locationId } = useMembership();
  return useProcedureMutation(
    async ({ draft, status }: { draft: ProcedureDraft; status?: Status }) => {
      const { procedureId: id, baseRevision, title, bodyMarkdown, language } = draft;
      const text = { title: title.trim(), bodyMarkdown: bodyMarkdown.trim(), language };
      if (baseRevision === null) {
        const body = { ...text, id, locationId, status: status ?? "draft" };
        const created = await api.post("/procedures", { body });
        // After a lost response the server answers with the text of that first attempt.
        if (hasSameText(created, text) && created.status === body.status) return created;
      }
      return api.patch("/procedures/{procedure_id}", {
        params: { path: { procedure_id: id } },
        body: { ...text, status, baseRevision: baseRevision ?? 1 },
      });
    },
  );
}

export function useSetProcedureStatus(procedureId: string) {
  const api = useApi();
  const params = { path: { procedure_id: procedureId } };
  return useProcedureMutation((status: Status) =>
    api.patch("/procedures/{procedure_id}", { params, body: { status } }),
  );
}

export function useDeleteProcedure(procedureId: string) {
  const api = useApi();
  const params = { path: { procedure_id: procedureId } };
  return useProcedureMutation<void>(async () => {
    await api.delete("/procedures/{procedure_id}", { params });
    return undefined;
  });
}

export function useVersionMutations({ id, revision }: Procedure, language: string) {
  const api = useApi();
  const params = { path: { procedure_id: id, language } };
  return {
    saveVersion: useProcedureMutation(
      ({ title, bodyMarkdown, baseRevision, sourceRevision = revision }: ProcedureDraft) =>
        api.put("/procedures/{procedure_id}/versions/{language}", {
          params,
          body: { title, bodyMarkdown, baseRevision, sourceRevision },
        }),
    ),
    deleteVersion: useProcedureMutation<void>(() =>
      api.delete("/procedures/{procedure_id}/versions/{language}", { params }),
    ),
    translateOriginal: useMutation({
      mutationFn: () =>
        api.post("/translations", { body: { kind: "procedure", recordId: id, language } }),
    }),
  };
}
