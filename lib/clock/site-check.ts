import type { PositionFix } from "../adapters/types";
import { evaluatePosition, type Geofence, type GeofenceReading } from "../geofence";
import type { DevicePosition } from "./device-position";

const STATUS_BY_RESULT = {
  allowed: "onSite",
  position_imprecise: "imprecise",
  outside_geofence: "tooFar",
} as const;

export type MeasuredSiteCheck = {
  status: (typeof STATUS_BY_RESULT)[keyof typeof STATUS_BY_RESULT];
  fix: PositionFix;
  reading: GeofenceReading;
};

/** Whether the device is on site, or the reason why that is unknown. */
export type SiteCheck =
  MeasuredSiteCheck | { status: Exclude<DevicePosition["status"], "located"> | "noPin" | "mocked" };

export function checkSite(geofence: Geofence | null, position: DevicePosition): SiteCheck {
  if (!geofence) return { status: "noPin" };
  if (position.status !== "located") return position;
  if (position.fix.mocked) return { status: "mocked" };
  const reading = evaluatePosition(geofence, position.fix);
  return { status: STATUS_BY_RESULT[reading.result], fix: position.fix, reading };
}

/** Whether a usable fix may still arrive within seconds. */
export function isSiteCheckPending({ status }: SiteCheck): boolean {
  return status === "checking" || status === "searching" || status === "imprecise";
}
