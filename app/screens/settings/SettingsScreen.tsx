import { useNavigation } from "@react-navigation/native";
import Constants from "expo-constants";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { SignOutSheet } from "@/components/auth/SignOutSheet";
import { DetailHeader } from "@/components/navigation/DetailHeader";
import { BusinessSettings } from "@/components/settings/BusinessSettings";
import { LanguageRow } from "@/components/settings/LanguageRow";
import { NameRow } from "@/components/settings/NameRow";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useLocationSelection } from "@/hooks/session/use-membership";
import { useProfile, useSaveName } from "@/hooks/session/use-profile";

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, email } = useProfile();
  const { membership } = useLocationSelection();
  const saveName = useSaveName();
  const [isSignOutVisible, setSignOutVisible] = useState(false);

  return (
    <Screen scroll header={<DetailHeader title={t("settings.title")} subtitle={email} />}>
      <RowGroup>
        <NameRow
          icon="user"
          label={t("settings.name")}
          hint={t("auth.name.hint")}
          name={name}
          onSave={saveName.mutateAsync}
        />
        <LanguageRow />
        <ListRow
          icon="bell"
          iconTone="brand"
          title={t("settings.notifications.title")}
          onPress={() => navigation.navigate("NotificationSettings")}
        />
      </RowGroup>
      <SectionHeader title={t("settings.about")} />
      <RowGroup>
        <ListRow
          icon="help-circle"
          title={t("settings.help.title")}
          onPress={() => navigation.navigate("Help")}
        />
        <ListRow
          icon="lock"
          title={t("settings.privacy.title")}
          onPress={() => navigation.navigate("Privacy")}
        />
        <ListRow icon="info" title={t("settings.version")} value={Constants.expoConfig?.version} />
      </RowGroup>
      {membership?.isOwner && <BusinessSettings business={membership.business} />}
      <SectionHeader title={t("settings.account")} />
      <RowGroup>
        <ListRow
          icon="log-out"
          title={t("auth.signOut.action")}
          chevron={false}
          onPress={() => setSignOutVisible(true)}
        />
        <ListRow
          destructive
          chevron
          icon="user-x"
          title={t("settings.deleteAccount.title")}
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </RowGroup>
      <SignOutSheet visible={isSignOutVisible} onClose={() => setSignOutVisible(false)} />
    </Screen>
  );
}
