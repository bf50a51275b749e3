import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";

import { useAdapters } from "@/lib/adapters/context";
import type { Session } from "@/lib/session/session";

/** Restores the session, and connects it and the query cache to the phone's state. */
export function useSessionLifecycle(session: Session): void {
  const { network } = useAdapters();

  useEffect(() => {
    const unsubscribeFromNetwork = network.subscribe((isOnline) => {
      onlineManager.setOnline(isOnline);
      if (isOnline) void session.synchronizeCredentials();
    });
    const appStateSubscription = AppState.addEventListener("change", (status) => {
      focusManager.setFocused(status === "active");
      if (status === "active") void session.synchronizeCredentials();
    });
    const restoration = session.restore();
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
      void restoration.then(session.close);
    };
  }, [network, session]);
}
