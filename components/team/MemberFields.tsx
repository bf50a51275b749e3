import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { useToast } from "@/components/ui/ToastProvider";
import { useMembership } from "@/hooks/session/use-membership";
import { useUpdateMember } from "@/hooks/team/use-member-mutations";
import type { Schemas } from "@/lib/api/types";
import { canManageMember, getTemperatureLimits, type Member } from "@/lib/team/members";
import { formatLimits } from "@/lib/temperature";

import { RoleSheet } from "./RoleSheet";
import { RoleTagsSheet } from "./RoleTagsSheet";

/** A member's role, tags and limits. A row opens its editor if the user may change it. */
export function MemberFields({ member }: { member: Member }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const actor = useMembership();
  const updateMember = useUpdateMember(member.id);
  const [sheet, setSheet] = useState<"role" | "roleTags">();
  const closeSheet = () => setSheet(undefined);
  const canEditTags = canManageMember(actor.role, member) || member.id === actor.id;
  const isPerson = member.kind === "person";
  const limits = getTemperatureLimits(member);
  const editMachine = () => navigation.navigate("MachineEditor", { memberId: member.id });
  const editTags = isPerson ? () => setSheet("roleTags") : editMachine;

  async function saveChanges(changes: Schemas["MemberUpdate"]) {
    await updateMember.mutateAsync(changes);
    toast.success(t("common.saved"));
  }

  return (
    <>
      <RowGroup>
        {isPerson ? (
          <ListRow
            icon="shield"
            title={t("team.role")}
            value={t(`common.roles.${member.role}`)}
            onPress={actor.isOwner ? () => setSheet("role") : undefined}
          />
        ) : (
          <ListRow
            icon="type"
            title={t("team.machine.name")}
            value={member.displayName}
            onPress={editMachine}
          />
        )}
        <ListRow
          icon="tag"
          title={t("team.roleTags.title")}
          value={member.roleTags.join(", ") || t("common.none")}
          onPress={canEditTags ? editTags : undefined}
        />
        {member.kind === "equipment" && (
          <ListRow
            icon="thermometer"
            title={t("team.member.limits")}
            value={limits ? formatLimits(limits, i18n.language) : t("common.notSet")}
            onPress={editMachine}
          />
        )}
      </RowGroup>
      <RoleSheet
        visible={sheet === "role"}
        onClose={closeSheet}
        currentRole={member.role}
        onSave={(role) => saveChanges({ role })}
      />
      <RoleTagsSheet
        visible={sheet === "roleTags"}
        onClose={closeSheet}
        roleTags={member.roleTags}
        onSave={(roleTags) => saveChanges({ roleTags })}
      />
    </>
  );
}
