import type { StaticScreenProps } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { DetailHeader } from "@/components/navigation/DetailHeader";
import { QueryBoundary } from "@/components/query/QueryBoundary";
import { MachineForm } from "@/components/team/MachineForm";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { useMember } from "@/hooks/team/use-members";
import type { MachineKind } from "@/lib/team/members";

type MachineEditorParams = { kind: MachineKind } | { memberId: string };

export function MachineEditorScreen({ route: { params } }: StaticScreenProps<MachineEditorParams>) {
  return "memberId" in params ? (
    <SavedMachineEditor memberId={params.memberId} />
  ) : (
    <MachineForm kind={params.kind} />
  );
}

function SavedMachineEditor({ memberId }: { memberId: string }) {
  const { t } = useTranslation();
  const query = useMember(memberId);
  const member = query.data;
  if (member && member.kind !== "person") return <MachineForm kind={member.kind} member={member} />;
  return (
    <Screen header={<DetailHeader title={t("common.edit")} />}>
      <QueryBoundary query={query} skeleton={<Skeleton shape="detail" />}>
        {() => null}
      </QueryBoundary>
    </Screen>
  );
}
