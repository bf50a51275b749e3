import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { SignOutSheet } from "@/components/auth/SignOutSheet";
import { LocationHeader } from "@/components/navigation/LocationHeader";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { BusinessRows } from "@/components/more/BusinessRows";
import { ManagerRows } from "@/components/more/ManagerRows";
import { ProfileCard } from "@/components/more/ProfileCard";
import { useMembership } from "@/hooks/session/use-membership";

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const membership = useMembership();
  const [isSignOutVisible, setSignOutVisible] = useState(false);

  return (
    <Screen scroll header={<LocationHeader title={t("navigation.tabs.More")} />}>
      <ProfileCard membership={membership} onPress={() => navigation.navigate("Settings")} />
      {membership.isManager && <ManagerRows />}
      {membership.isManager && <BusinessRows />}
      <SectionHeader title={t("navigation.more.personal")} />
      <RowGroup>
        <ListRow
          icon="clock"
          iconTone="brand"
          title={t("navigation.more.myHours")}
          onPress={() => navigation.navigate("MyHours")}
        />
        <ListRow
          icon="help-circle"
          iconTone="brand"
          title={t("navigation.more.ask")}
          onPress={() => navigation.navigate("Ask")}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="settings"
          title={t("navigation.more.settings")}
          onPress={() => navigation.navigate("Settings")}
        />
        <ListRow
          icon="log-out"
          title={t("auth.signOut.action")}
          chevron={false}
          onPress={() => setSignOutVisible(true)}
        />
      </RowGroup>
      <SignOutSheet visible={isSignOutVisible} onClose={() => setSignOutVisible(false)} />
    </Screen>
  );
}
