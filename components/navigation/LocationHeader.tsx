import { useNavigation, useRoute } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConnectionBanner } from "@/components/offline-queue/ConnectionBanner";
import { IconButton } from "@/components/ui/IconButton";
import { TabHeader } from "@/components/ui/TabHeader";
import { useUnreadNotificationCount } from "@/hooks/notifications/use-notifications";
import {
  type Destination,
  useLocationSelection,
  useMembership,
} from "@/hooks/session/use-membership";

import { LocationSwitcherSheet } from "./LocationSwitcherSheet";

/** A tab's header: the location switcher, the Activity bell and the connection banner. */
export function LocationHeader({ title, actions }: { title: string; actions?: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const { location } = useMembership();
  const { openLocation } = useLocationSelection();
  const unreadCount = useUnreadNotificationCount();
  const [isSwitcherVisible, setSwitcherVisible] = useState(false);
  const currentTab = { name: "Tabs", params: { screen: route.name } } as Destination;

  return (
    <>
      <TabHeader
        title={title}
        locationName={location.name}
        onLocationPress={() => setSwitcherVisible(true)}
        right={
          <>
            {actions}
            <IconButton
              icon="bell"
              label={t("notifications.title")}
              badgeCount={unreadCount}
              onPress={() => navigation.navigate("Activity")}
            />
          </>
        }
      />
      <ConnectionBanner />
      <LocationSwitcherSheet
        visible={isSwitcherVisible}
        onClose={() => setSwitcherVisible(false)}
        onSelect={(locationId) => openLocation(locationId, currentTab)}
      />
    </>
  );
}
