import { useTranslation } from "react-i18next";

import { ListRow, type ListRowProps } from "@/components/ui/ListRow";
import type { OwnMembership } from "@/lib/api/types";

type MembershipRowProps = Pick<ListRowProps, "selected" | "onPress"> & {
  membership: OwnMembership;
};

export function MembershipRow({ membership, ...rowProps }: MembershipRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="map-pin"
      iconTone="brand"
      title={membership.location.name}
      subtitle={`${membership.business.name} · ${t(`common.roles.${membership.role}`)}`}
      {...rowProps}
    />
  );
}
