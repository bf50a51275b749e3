import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import type { Role } from "@/lib/team/members";

import { RoleOptions } from "./RoleOptions";

type RoleSheetProps = {
  visible: boolean;
  onClose: () => void;
  currentRole: Role;
  onSave: (role: Role) => Promise<unknown>;
};

export function RoleSheet({ visible, onClose, currentRole, onSave }: RoleSheetProps) {
  const { t } = useTranslation();
  const [chosenRole, setChosenRole] = useState<Role>();
  const role = chosenRole ?? currentRole;
  const isChanged = role !== currentRole;

  return (
    <ConfirmSheet
      visible={visible}
      onClose={() => {
        setChosenRole(undefined);
        onClose();
      }}
      title={t("team.role")}
      confirmLabel={t("team.member.changeRole")}
      confirmDisabled={!isChanged}
      onConfirm={() => onSave(role)}
    >
      <RoleOptions value={role} onChange={setChosenRole} />
      {isChanged && role === "owner" && <Banner message={t("team.member.grantOwnerWarning")} />}
      {isChanged && currentRole === "owner" && (
        <Banner message={t("team.member.removeOwnerWarning")} />
      )}
    </ConfirmSheet>
  );
}
