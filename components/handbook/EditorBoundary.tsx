import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DetailHeader } from "@/components/navigation/DetailHeader";
import { QueryBoundary } from "@/components/query/QueryBoundary";
import { NoAccessState } from "@/components/ui/NoAccessState";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { useProcedure } from "@/hooks/handbook/use-procedures";
import { useMembership } from "@/hooks/session/use-membership";
import type { Procedure } from "@/lib/handbook/procedures";

type EditorBoundaryProps = { procedureId: string; children: (procedure: Procedure) => ReactNode };

/** Loads a procedure for an editor. A failed refresh leaves the editor and its text on screen. */
export function EditorBoundary({ procedureId, children }: EditorBoundaryProps) {
  const { t } = useTranslation();
  const { isManager } = useMembership();
  const query = useProcedure(procedureId);
  if (query.data && isManager) return children(query.data);
  return (
    <Screen header={<DetailHeader title={t("handbook.editor.editTitle")} />}>
      <QueryBoundary query={query} skeleton={<Skeleton shape="detail" />}>
        {() => <NoAccessState />}
      </QueryBoundary>
    </Screen>
  );
}
