import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { MembershipRow } from "@/components/navigation/MembershipRow";
import { DetailHeader } from "@/components/navigation/DetailHeader";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useLocationSelection } from "@/hooks/session/use-membership";
import { useProfile } from "@/hooks/session/use-profile";

/** Shown while no location is selected: the picker, or the ways to get a first location. */
export function WelcomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, email, memberships } = useProfile();
  const { openLocation } = useLocationSelection();
  const hasMemberships = memberships.length > 0;
  const variant = hasMemberships ? "picker" : "first";

  return (
    <Screen
      scroll
      header={
        <DetailHeader
          title={name}
          subtitle={email}
          onBack={null}
          right={
            <IconButton
              icon="settings"
              label={t("navigation.more.settings")}
              onPress={() => navigation.navigate("Settings")}
            />
          }
        />
      }
    >
      <EmptyState
        compact={hasMemberships}
        icon={hasMemberships ? "map-pin" : "users"}
        title={t(`auth.welcome.${variant}Title`)}
        message={t(`auth.welcome.${variant}Message`)}
      />
      {hasMemberships && (
        <>
          <RowGroup>
            {memberships.map((membership) => (
              <MembershipRow
                key={membership.id}
                membership={membership}
                onPress={() => openLocation(membership.locationId)}
              />
            ))}
          </RowGroup>
          <SectionHeader title={t("auth.welcome.elsewhere")} />
        </>
      )}
      <RowGroup>
        <ListRow
          icon="user-plus"
          iconTone="brand"
          title={t("auth.welcome.join")}
          subtitle={t("auth.welcome.joinHint")}
          onPress={() => navigation.navigate("Join", {})}
        />
        <ListRow
          icon="briefcase"
          iconTone="brand"
          title={t("auth.welcome.create")}
          subtitle={t("auth.welcome.createHint")}
          onPress={() => navigation.navigate("CreateBusiness")}
        />
      </RowGroup>
    </Screen>
  );
}
