import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, useState, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { useAdapters } from "@/lib/adapters/context";
import {
  type DevicePosition,
  FIX_TIMEOUT_MS,
  getFixAgeMs,
  type LocationAccess,
  MAX_FIX_AGE_MS,
  type PositionWatch,
} from "@/lib/clock/device-position";

// Android's quick settings switch location on and off without an app state change.
const ACCESS_POLL_INTERVAL_MS = 2000;

function subscribeToAppState(listener: () => void) {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

function useLocationAccess(isActive: boolean) {
  const { location } = useAdapters();
  const [access, setAccess] = useState<LocationAccess>("checking");

  const refreshAccess = useCallback(
    () =>
      Promise.all([location.areServicesEnabled(), location.getPermission()]).then(
        // Services come first: with them off, iOS reports every app's permission as denied.
        ([areEnabled, permission]) => setAccess(areEnabled ? permission : "servicesOff"),
        () => setAccess("denied"),
      ),
    [location],
  );

  useEffect(() => {
    if (!isActive) return;
    void refreshAccess();
    const interval = setInterval(refreshAccess, ACCESS_POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isActive, refreshAccess]);

  const requestPermission = () => location.requestPermission().then(refreshAccess, refreshAccess);
  return { access, requestPermission };
}

function usePositionWatch(isActive: boolean) {
  const { location } = useAdapters();
  const [watch, setWatch] = useState<PositionWatch>({ status: "searching" });
  const [attemptCount, setAttemptCount] = useState(0);
  const restartWatch = useCallback(() => setAttemptCount((count) => count + 1), []);

  useEffect(() => {
    if (!isActive) return;
    let timeoutStatus: "noFix" | "stale" = "noFix";
    let timeout = setTimeout(() => setWatch({ status: timeoutStatus }), FIX_TIMEOUT_MS);
    const stopWatching = location.watchPosition(
      (fix) => {
        const remainingMs = MAX_FIX_AGE_MS - getFixAgeMs(fix);
        if (remainingMs < 0) {
          timeoutStatus = "stale";
          return;
        }
        setWatch({ status: "located", fix });
        // A stationary phone can stop reporting. A new watch makes it report again.
        clearTimeout(timeout);
        timeout = setTimeout(restartWatch, remainingMs);
      },
      () => setWatch({ status: "noFix" }),
    );
    return () => {
      clearTimeout(timeout);
      stopWatching();
      setWatch({ status: "searching" });
    };
  }, [isActive, attemptCount, location, restartWatch]);

  return { watch, restartWatch };
}

/** Watches the position only while `isEnabled`, the screen is focused and the app is in front. */
export function useDevicePosition(isEnabled: boolean) {
  const isFocused = useIsFocused();
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const isActive = isEnabled && isFocused && appState !== "background";
  const { access, requestPermission } = useLocationAccess(isActive);
  const { watch, restartWatch } = usePositionWatch(isActive && access === "granted");
  const position: DevicePosition = access === "granted" ? watch : { status: access };
  return { position, requestPermission, restartWatch };
}
