import type { LocationPermissionStatus, PermissionStatus } from "@/lib/adapters/types";

import type { DeviceStore, PermissionName } from "./state";

/** Like a phone, it prompts only while the permission is undetermined or denied. */
export function promptForPermission(
  store: DeviceStore,
  name: PermissionName,
): LocationPermissionStatus {
  const { permissions, permissionAnswers } = store.getState();
  if (permissions[name] !== "undetermined" && permissions[name] !== "denied")
    return permissions[name];
  store.setState({ permissions: { ...permissions, [name]: permissionAnswers[name] } });
  return permissionAnswers[name];
}

export function createFakePermission(
  store: DeviceStore,
  name: Exclude<PermissionName, "location">,
) {
  return {
    getPermission: async () => toPermissionStatus(store.getState().permissions[name]),
    requestPermission: async () => toPermissionStatus(promptForPermission(store, name)),
  };
}

function toPermissionStatus(status: LocationPermissionStatus): PermissionStatus {
  return status === "approximate" ? "granted" : status;
}
