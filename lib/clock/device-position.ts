import type { LocationPermissionStatus, PositionFix } from "../adapters/types";

export const MAX_FIX_AGE_MS = 30_000;
export const FIX_TIMEOUT_MS = 15_000;

export type LocationAccess = LocationPermissionStatus | "checking" | "servicesOff";

/** `stale` is a timeout during which only fixes older than `MAX_FIX_AGE_MS` arrived. */
export type PositionWatch =
  { status: "searching" | "noFix" | "stale" } | { status: "located"; fix: PositionFix };

export type DevicePosition = PositionWatch | { status: Exclude<LocationAccess, "granted"> };

export function getFixAgeMs(fix: PositionFix): number {
  return Math.max(Date.now() - fix.timestamp, 0);
}

/** Call it at the moment of sending, because the result includes the fix's age. */
export function toRequestPosition(fix: PositionFix) {
  const { lat, lng, accuracyM, mocked } = fix;
  return { lat, lng, accuracyM, mocked, ageMs: getFixAgeMs(fix) };
}
