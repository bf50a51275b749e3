import type { Coordinates, LocationPermissionStatus } from "@/lib/adapters/types";

import {
  getPositionAtDistance,
  type DeviceStore,
  type FileContent,
  type PermissionName,
  type SamplePhotoName,
} from "./state";

/** Arguments and results are plain JSON, so that Playwright can call these in the page. */
export function createDeviceControls({ getState, setState }: DeviceStore) {
  return {
    getState,
    /** Null means that no fix arrives. */
    setPosition: (position: Coordinates | null) => setState({ position }),
    /** Moves the device relative to the demo pin. */
    setDistance: (distanceM: number, bearingDegrees?: number) =>
      setState({ position: getPositionAtDistance(distanceM, bearingDegrees) }),
    setAccuracy: (accuracyM: number | null) => setState({ accuracyM }),
    setMocked: (isMocked: boolean) => setState({ isMocked }),
    setFixAge: (fixAgeMs: number) => setState({ fixAgeMs }),
    setLocationServicesEnabled: (areLocationServicesEnabled: boolean) =>
      setState({ areLocationServicesEnabled }),
    setPermission: (name: PermissionName, status: LocationPermissionStatus) =>
      setState({ permissions: { ...getState().permissions, [name]: status } }),
    /** Sets what the user chooses when the app requests the permission. */
    setPermissionAnswer: (name: PermissionName, status: LocationPermissionStatus) =>
      setState({ permissionAnswers: { ...getState().permissionAnswers, [name]: status } }),
    setOnline: (isOnline: boolean) => setState({ isOnline }),
    /** Sets the next result of the camera or the library. Null cancels it. */
    setNextPhotos: (nextPhotos: SamplePhotoName[] | null) => setState({ nextPhotos }),
    /** Sets the photos that were taken just before Android killed the app. */
    setPendingPhotos: (pendingPhotos: SamplePhotoName[]) => setState({ pendingPhotos }),
    /** Null cancels the picker. `createTextFile` builds a document from a string. */
    setNextDocument: (nextDocument: FileContent | null) => setState({ nextDocument }),
  };
}
