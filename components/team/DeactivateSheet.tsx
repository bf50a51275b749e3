import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { ConfirmSheet, type ConfirmSheetProps } from "@/components/ui/ConfirmSheet";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import type { MemberDetail, Role } from "@/lib/team/members";

type DeactivateSheetProps = Pick<ConfirmSheetProps, "visible" | "onClose" | "onDone"> & {
  member: MemberDetail;
  actorRole: Role;
  onConfirm: (allLocations: boolean) => Promise<unknown>;
};

export function DeactivateSheet({
  member,
  actorRole,
  onConfirm,
  ...sheetProps
}: DeactivateSheetProps) {
  const { t } = useTranslation();
  const [allLocations, setAllLocations] = useState(true);
  const isOwner = actorRole === "owner";
  const hasSeveralLocations = member.activeLocationIds.length > 1;

  return (
    <ConfirmSheet
      {...sheetProps}
      destructive
      title={t("team.member.deactivateTitle", { name: member.displayName })}
      message={t(
        member.kind === "person" ? "team.member.deactivatePerson" : "team.member.deactivateMachine",
      )}
      confirmLabel={t("team.member.deactivate")}
      onConfirm={() => onConfirm(isOwner && allLocations)}
    >
      {hasSeveralLocations && member.role === "owner" && (
        <Banner message={t("team.member.deactivateOwner")} />
      )}
      {hasSeveralLocations && isOwner && member.role !== "owner" && (
        <RowGroup>
          <ListRow
            icon="grid"
            title={t("team.member.allLocations")}
            toggle={{ value: allLocations, onChange: setAllLocations }}
          />
        </RowGroup>
      )}
    </ConfirmSheet>
  );
}
