import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { useToast } from "@/components/ui/ToastProvider";
import { useMembership } from "@/hooks/session/use-membership";
import { useDeleteMember, useUpdateMember } from "@/hooks/team/use-member-mutations";
import { canManageMember, hasDeletedAccount, type MemberDetail } from "@/lib/team/members";

import { DeactivateSheet } from "./DeactivateSheet";

/** Deleting is offered after deactivating, which first shows the tasks that need a new assignee. */
export function MemberActions({ member }: { member: MemberDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const actor = useMembership();
  const updateMember = useUpdateMember(member.id);
  const deleteMember = useDeleteMember(member.id);
  const [sheet, setSheet] = useState<"deactivate" | "delete">();
  const closeSheet = () => setSheet(undefined);
  if (!canManageMember(actor.role, member) || member.id === actor.id) return null;

  function reactivateMember() {
    updateMember.mutate(
      { active: true },
      {
        onSuccess: () => toast.success(t("team.member.reactivatedToast")),
        onError: toast.reportError,
      },
    );
  }

  return (
    <>
      <RowGroup>
        {!member.active && !hasDeletedAccount(member) && (
          <ListRow
            icon="rotate-ccw"
            iconTone="accent"
            title={t("team.member.reactivate")}
            chevron={false}
            disabled={updateMember.isPending}
            onPress={reactivateMember}
          />
        )}
        <ListRow
          destructive
          icon={member.active ? "slash" : "trash-2"}
          title={t(member.active ? "team.member.deactivate" : "team.member.delete")}
          onPress={() => setSheet(member.active ? "deactivate" : "delete")}
        />
      </RowGroup>
      <DeactivateSheet
        visible={sheet === "deactivate"}
        onClose={closeSheet}
        member={member}
        actorRole={actor.role}
        onConfirm={(allLocations) => updateMember.mutateAsync({ active: false, allLocations })}
        onDone={() => toast.success(t("team.member.deactivatedToast"))}
      />
      <ConfirmSheet
        destructive
        visible={sheet === "delete"}
        onClose={closeSheet}
        title={t("team.member.deleteTitle", { name: member.displayName })}
        message={t("team.member.deleteMessage")}
        confirmLabel={t("common.delete")}
        onConfirm={() => deleteMember.mutateAsync()}
        onDone={() => {
          toast.success(t("team.member.deletedToast"));
          navigation.goBack();
        }}
      />
    </>
  );
}
