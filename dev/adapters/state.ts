import { createStore, type StoreApi } from "zustand";

import type { Coordinates, LocationPermissionStatus } from "@/lib/adapters/types";

import type photoSamples from "./samples/photos.json";

/** The pin of the demo business's first location. */
export const DEMO_PIN: Coordinates = { lat: 54.6872, lng: 25.2797 };

export const METERS_PER_LATITUDE_DEGREE = 111_195;

export type PermissionName = "location" | "camera" | "microphone" | "push";
export type SamplePhotoName = keyof typeof photoSamples;
export type FileContent = { name: string; mimeType: string; base64: string };

export type DeviceState = {
  /** Null while the device has no fix. */
  position: Coordinates | null;
  accuracyM: number | null;
  isMocked: boolean;
  fixAgeMs: number;
  areLocationServicesEnabled: boolean;
  isOnline: boolean;
  permissions: Record<PermissionName, LocationPermissionStatus>;
  /** What the user chooses at each system prompt. */
  permissionAnswers: Record<PermissionName, LocationPermissionStatus>;
  /** Null cancels the picker; an empty list takes the samples in turn. */
  nextPhotos: SamplePhotoName[] | null;
  pendingPhotos: SamplePhotoName[];
  /** Null cancels the picker; undefined picks a sample procedure. */
  nextDocument: FileContent | null | undefined;
  sharedFiles: FileContent[];
  positionWatcherCount: number;
  settingsOpenCount: number;
};

export type DeviceStore = StoreApi<DeviceState>;

export function createDeviceStore(initialState: Partial<DeviceState> = {}): DeviceStore {
  return createStore<DeviceState>(() => ({
    position: DEMO_PIN,
    accuracyM: 12,
    isMocked: false,
    fixAgeMs: 0,
    areLocationServicesEnabled: true,
    isOnline: true,
    permissions: {
      location: "granted",
      camera: "granted",
      microphone: "granted",
      push: "undetermined",
    },
    permissionAnswers: {
      location: "granted",
      camera: "granted",
      microphone: "granted",
      push: "granted",
    },
    nextPhotos: [],
    pendingPhotos: [],
    nextDocument: undefined,
    sharedFiles: [],
    positionWatcherCount: 0,
    settingsOpenCount: 0,
    ...initialState,
  }));
}

export async function recordSettingsOpen(store: DeviceStore): Promise<void> {
  store.setState((state) => ({ settingsOpenCount: state.settingsOpenCount + 1 }));
}

/** Returns the point that lies `eastM` and `northM` from `origin`, on a flat local map. */
export function offsetCoordinates(origin: Coordinates, eastM: number, northM: number): Coordinates {
  return {
    lat: origin.lat + northM / METERS_PER_LATITUDE_DEGREE,
    lng: origin.lng + eastM / getMetersPerLongitudeDegree(origin.lat),
  };
}

export function getMetersPerLongitudeDegree(lat: number): number {
  return METERS_PER_LATITUDE_DEGREE * Math.cos((lat * Math.PI) / 180);
}

/** Returns the point `distanceM` from the demo pin, `bearingDegrees` clockwise from north. */
export function getPositionAtDistance(distanceM: number, bearingDegrees = 45): Coordinates {
  const bearing = (bearingDegrees * Math.PI) / 180;
  return offsetCoordinates(DEMO_PIN, distanceM * Math.sin(bearing), distanceM * Math.cos(bearing));
}
