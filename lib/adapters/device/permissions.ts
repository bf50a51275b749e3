import type { PermissionResponse } from "expo";

import type { PermissionStatus } from "../types";

export function toPermissionStatus({
  granted,
  status,
  canAskAgain,
}: PermissionResponse): PermissionStatus {
  if (granted) return "granted";
  if (!canAskAgain) return "blocked";
  return status === "undetermined" ? "undetermined" : "denied";
}
