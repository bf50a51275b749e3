import { DefaultTheme, NavigationContainer, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { usePushEvents } from "@/hooks/notifications/use-push";
import type { PendingInvite } from "@/hooks/session/use-invite-link";
import type { Destination } from "@/hooks/session/use-membership";
import { colors } from "@/lib/theme";

import { RootStack } from "./RootStack";

const RootNavigator = RootStack.getComponent();

const navigationTheme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.accent, background: colors.background },
};

type RootNavigationProps = { destination?: Destination; pendingInvite: PendingInvite };

function createInitialState(destination: Destination) {
  return { routes: destination.name === "Tabs" ? [destination] : [{ name: "Tabs" }, destination] };
}

export function RootNavigation({ destination, pendingInvite }: RootNavigationProps) {
  const [isReady, setReady] = useState(false);
  return (
    <NavigationContainer
      theme={navigationTheme}
      initialState={destination && createInitialState(destination)}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <RootNavigator />
      {isReady && <ExternalLinkHandler {...pendingInvite} />}
    </NavigationContainer>
  );
}

/** Opens the screens that a tapped push or an invite link asks for. */
function ExternalLinkHandler({ code, clear }: PendingInvite) {
  const navigation = useNavigation();
  usePushEvents();
  useEffect(() => {
    if (!code) return;
    navigation.navigate("Join", { code });
    clear();
  }, [code, clear, navigation]);
  return null;
}
