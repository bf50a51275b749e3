import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

import type { NetworkAdapter } from "../types";

// NetInfo's reachability check calls a third party, and the server may be on the local network.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: NetworkAdapter = {
  subscribe(listener) {
    // An unknown state counts as online, so that requests are attempted.
    const unsubscribe = NetInfo.addEventListener(({ isConnected }) =>
      listener(isConnected !== false),
    );
    // iOS reports no change that happens in the background, which would leave the app offline.
    const appStateSubscription = AppState.addEventListener("change", (status) => {
      if (status === "active") NetInfo.refresh().catch(console.warn);
    });
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  },
};
