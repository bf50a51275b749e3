import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { LocationOverviewCard } from "@/components/locations/LocationOverviewCard";
import { OverviewTotals } from "@/components/locations/OverviewTotals";
import { DetailHeader } from "@/components/navigation/DetailHeader";
import { QueryBoundary } from "@/components/query/QueryBoundary";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { useToast } from "@/components/ui/ToastProvider";
import { useLocationsOverview } from "@/hooks/locations/use-locations";
import { useEnterNewLocation } from "@/hooks/session/use-enter-new-location";
import { useLocationSelection, useMembership } from "@/hooks/session/use-membership";
import { useProfile } from "@/hooks/session/use-profile";

export function AllLocationsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { business, locationId, isOwner } = useMembership();
  const { memberships } = useProfile();
  const { openLocation } = useLocationSelection();
  const enterNewLocation = useEnterNewLocation();
  const query = useLocationsOverview();

  function selectLocation(id: string) {
    // Another owner can have added the location since the profile was loaded.
    if (memberships.some((membership) => membership.locationId === id)) openLocation(id);
    else enterNewLocation(id).catch(toast.reportError);
  }

  return (
    <Screen
      scroll
      onRefresh={query.refetch}
      header={<DetailHeader title={t("locations.title")} subtitle={business.name} />}
      footer={
        isOwner && (
          <Button
            label={t("locations.add.title")}
            icon="plus"
            onPress={() => navigation.navigate("AddLocation")}
          />
        )
      }
    >
      <QueryBoundary query={query} skeleton={<Skeleton shape="cards" />}>
        {(overviews) => (
          <>
            <OverviewTotals overviews={overviews} />
            {overviews.map((overview) => (
              <LocationOverviewCard
                key={overview.locationId}
                overview={overview}
                isCurrent={overview.locationId === locationId}
                onPress={() => selectLocation(overview.locationId)}
              />
            ))}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
