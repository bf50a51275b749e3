import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { useStore } from "zustand";

import { serverReachability } from "@/lib/api/connection";

const subscribeToNetwork = (listener: () => void) => onlineManager.subscribe(listener);

/** Whether the phone has a network. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToNetwork, () => onlineManager.isOnline());
}

/** Whether the last request got an answer. */
export function useIsServerReachable(): boolean {
  return useStore(serverReachability);
}

/** Whether the phone has a network and the server answers over it. */
export function useIsConnected(): boolean {
  const isOnline = useIsOnline();
  const isServerReachable = useIsServerReachable();
  return isOnline && isServerReachable;
}
