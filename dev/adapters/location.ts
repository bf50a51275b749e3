import type { LocationAdapter } from "@/lib/adapters/types";

import { promptForPermission } from "./permissions";
import { recordSettingsOpen, type DeviceStore } from "./state";

const FIX_INTERVAL_MS = 5000;
const APPROXIMATE_ACCURACY_M = 3000;

export function createFakeLocation(store: DeviceStore): LocationAdapter {
  function addWatchers(count: number) {
    store.setState((state) => ({ positionWatcherCount: state.positionWatcherCount + count }));
  }

  return {
    getPermission: async () => store.getState().permissions.location,
    requestPermission: async () => promptForPermission(store, "location"),
    areServicesEnabled: async () => store.getState().areLocationServicesEnabled,
    openServicesSettings: () => recordSettingsOpen(store),

    watchPosition(onFix, onError) {
      function reportFix() {
        const state = store.getState();
        const permission = state.permissions.location;
        if (permission !== "granted" && permission !== "approximate") {
          onError(new Error(`Location permission is ${permission}`));
        } else if (!state.areLocationServicesEnabled) {
          onError(new Error("Location services are disabled"));
        } else if (state.position) {
          onFix({
            ...state.position,
            accuracyM: permission === "approximate" ? APPROXIMATE_ACCURACY_M : state.accuracyM,
            timestamp: Date.now() - state.fixAgeMs,
            mocked: state.isMocked,
          });
        }
      }

      addWatchers(1);
      const firstFixTimeout = setTimeout(reportFix);
      const fixInterval = setInterval(reportFix, FIX_INTERVAL_MS);
      const unsubscribe = store.subscribe(reportFix);
      return () => {
        clearTimeout(firstFixTimeout);
        clearInterval(fixInterval);
        unsubscribe();
        addWatchers(-1);
      };
    },
  };
}
