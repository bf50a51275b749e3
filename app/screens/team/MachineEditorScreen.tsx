import type { StaticScreenProps } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { QueryScreen } from "@/components/query/QueryScreen";
import { MachineForm } from "@/components/team/MachineForm";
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
  return (
    <QueryScreen title={t("common.edit")} query={useMember(memberId)}>
      {(member) => member.kind !== "person" && <MachineForm kind={member.kind} member={member} />}
    </QueryScreen>
  );
}
