import { LocationSettingsScreen } from "./LocationSettingsScreen";

export const geofenceScreens = {
  LocationSettings: LocationSettingsScreen,
};
