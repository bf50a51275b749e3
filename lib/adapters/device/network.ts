import NetInfo from "@react-native-community/netinfo";

import type { NetworkAdapter } from "../types";

// NetInfo's reachability check calls a third party, and the server may be on the local network.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: NetworkAdapter = {
  // An unknown state counts as online, so that requests are attempted.
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
