import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { useLocationSelection } from "@/hooks/session/use-membership";
import { useProfile } from "@/hooks/session/use-profile";
import type { Schemas } from "@/lib/api/types";

import { DeleteBusinessRow } from "./DeleteBusinessRow";

/** The two ways to release a business that blocks the deletion of its only owner's account. */
export function SoleOwnershipSection({ businessId, businessName }: Schemas["SoleOwnership"]) {
  const { t } = useTranslation();
  const { openLocation } = useLocationSelection();
  const membership = useProfile().memberships.find((member) => member.businessId === businessId);
  return (
    <>
      <Banner title={businessName} message={t("settings.deleteAccount.soleOwner")} />
      <RowGroup>
        {membership && (
          <ListRow
            icon="users"
            iconTone="brand"
            title={t("settings.deleteAccount.handOver")}
            subtitle={t("settings.deleteAccount.handOverHint")}
            onPress={() =>
              openLocation(membership.locationId, {
                name: "Tabs",
                params: { screen: "Team", params: { view: "members" } },
              })
            }
          />
        )}
        <DeleteBusinessRow businessId={businessId} name={businessName} />
      </RowGroup>
    </>
  );
}
