import * as Location from "expo-location";
import { Linking, Platform } from "react-native";

import type { LocationAdapter, LocationPermissionStatus, PositionFix } from "../types";
import { toPermissionStatus } from "./permissions";

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  // A person who stands still needs fresh fixes too: the server refuses old ones.
  distanceInterval: 0,
  timeInterval: 1000,
  // Android's dialog backgrounds the app, which restarts the watch and shows the dialog again.
  mayShowUserSettingsDialog: false,
};

export const location: LocationAdapter = {
  getPermission: async () => toLocationPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    toLocationPermission(await Location.requestForegroundPermissionsAsync()),
  areServicesEnabled: () => Location.hasServicesEnabledAsync(),
  openServicesSettings: () =>
    Platform.OS === "android"
      ? Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
      : Linking.openSettings(),

  watchPosition(onFix, onError) {
    let isActive = true;
    function reportError(error: Error) {
      if (isActive) onError(error);
    }
    const subscription = Location.watchPositionAsync(
      WATCH_OPTIONS,
      (position) => isActive && onFix(toPositionFix(position)),
      (reason) => reportError(new Error(reason)),
    ).catch(reportError);

    return () => {
      isActive = false;
      void subscription.then((startedSubscription) => startedSubscription?.remove());
    };
  },
};

function toLocationPermission(
  response: Location.LocationPermissionResponse,
): LocationPermissionStatus {
  const isApproximate =
    response.ios?.accuracy === "reduced" || response.android?.accuracy === "coarse";
  return response.granted && isApproximate ? "approximate" : toPermissionStatus(response);
}

function toPositionFix({ coords, timestamp, mocked }: Location.LocationObject): PositionFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    // An unknown accuracy is negative on iOS and 0 on Android.
    accuracyM: coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : null,
    timestamp,
    mocked: mocked ?? false,
  };
}
