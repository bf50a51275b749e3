import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionSheet } from "@/components/ui/ActionSheet";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useToast } from "@/components/ui/ToastProvider";
import { useMembership } from "@/hooks/session/use-membership";
import { useProfile } from "@/hooks/session/use-profile";
import { useAddMemberToLocation } from "@/hooks/team/use-member-mutations";
import type { Location } from "@/lib/api/types";
import { canManageMember, type MemberDetail } from "@/lib/team/members";

/** Where a person works, among the locations that the user manages. Hidden if that is only one. */
export function MemberLocations({ member }: { member: MemberDetail }) {
  const { t } = useTranslation();
  const toast = useToast();
  const actor = useMembership();
  const addToLocation = useAddMemberToLocation(member.id);
  const [isSheetVisible, setSheetVisible] = useState(false);
  const managedLocations = useProfile()
    .memberships.filter(
      ({ businessId, role }) => businessId === actor.businessId && role !== "staff",
    )
    .map(({ location }) => location);
  const isMemberAt = ({ id }: Location) => member.activeLocationIds.includes(id);
  const otherLocations = managedLocations.filter((location) => !isMemberAt(location));
  const canAdd = member.active && canManageMember(actor.role, member) && otherLocations.length > 0;
  if (managedLocations.length < 2 || member.activeLocationIds.length === 0) return null;

  function addMember({ id, name }: Location) {
    addToLocation.mutate(id, {
      onSuccess: () => toast.success(t("team.member.addedToLocation", { location: name })),
      onError: toast.reportError,
    });
  }

  return (
    <>
      <SectionHeader title={t("team.member.locations")} />
      <RowGroup>
        {managedLocations.filter(isMemberAt).map(({ id, name }) => (
          <ListRow key={id} icon="map-pin" title={name} />
        ))}
        {canAdd && (
          <ListRow
            icon="plus"
            iconTone="accent"
            title={t("team.member.addToLocation")}
            disabled={addToLocation.isPending}
            onPress={() => setSheetVisible(true)}
          />
        )}
      </RowGroup>
      <ActionSheet
        visible={isSheetVisible}
        onClose={() => setSheetVisible(false)}
        title={t("team.member.addToLocation")}
        subtitle={member.displayName}
        actions={otherLocations.map((location) => ({
          icon: "map-pin",
          label: location.name,
          onPress: () => addMember(location),
        }))}
      />
    </>
  );
}
