import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useMembership } from "@/hooks/session/use-membership";
import { useProfile } from "@/hooks/session/use-profile";

export function BusinessRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { businessId, isOwner } = useMembership();
  const locationCount = useProfile().memberships.filter(
    (membership) => membership.businessId === businessId,
  ).length;
  return (
    <>
      <SectionHeader title={t("navigation.more.business")} />
      <RowGroup>
        {isOwner && (
          <ListRow
            icon="grid"
            iconTone="brand"
            title={t("navigation.allLocations")}
            value={String(locationCount)}
            onPress={() => navigation.navigate("AllLocations")}
          />
        )}
        <ListRow
          icon="map-pin"
          iconTone="brand"
          title={t("navigation.more.locationSettings")}
          onPress={() => navigation.navigate("LocationSettings")}
        />
        {isOwner && (
          <ListRow
            icon="toggle-right"
            iconTone="brand"
            title={t("navigation.more.modules")}
            onPress={() => navigation.navigate("Modules")}
          />
        )}
      </RowGroup>
    </>
  );
}
