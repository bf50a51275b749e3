/** The clock-in rule. The server applies the same rule and is authoritative. */

import type { Coordinates } from "./adapters/types";

const EARTH_RADIUS_M = 6_371_008.8;
const MAX_ACCURACY_M = 100;
const MAX_ACCURACY_ALLOWANCE_M = 50;

export const MIN_RADIUS_M = 25;
export const MAX_RADIUS_M = 1000;

export type Geofence = Coordinates & { radiusM: number };
export type MeasuredPosition = Coordinates & { accuracyM: number | null };

export type GeofenceReading = {
  result: "allowed" | "position_imprecise" | "outside_geofence";
  distanceM: number;
  /** The direction from the pin to the position, clockwise from north. */
  bearingRadians: number;
  accuracyM: number | null;
  /** How much closer the position must be. It is 0 inside the geofence. */
  remainingM: number;
};

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance by the haversine formula. */
function getDistanceM(start: Coordinates, end: Coordinates): number {
  const haversine =
    Math.sin(toRadians(end.lat - start.lat) / 2) ** 2 +
    Math.cos(toRadians(start.lat)) *
      Math.cos(toRadians(end.lat)) *
      Math.sin(toRadians(end.lng - start.lng) / 2) ** 2;
  // Rounding can take the value past 1 for antipodal points.
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

function getBearingRadians(start: Coordinates, end: Coordinates): number {
  const startLat = toRadians(start.lat);
  const endLat = toRadians(end.lat);
  const lngDifference = toRadians(end.lng - start.lng);
  return Math.atan2(
    Math.sin(lngDifference) * Math.cos(endLat),
    Math.cos(startLat) * Math.sin(endLat) -
      Math.sin(startLat) * Math.cos(endLat) * Math.cos(lngDifference),
  );
}

/** iOS reports an invalid fix with a negative accuracy. */
export function isPrecise(accuracyM: number | null): accuracyM is number {
  return accuracyM !== null && accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M;
}

/** Returns null until the location has a pin. */
export function getGeofence({
  lat,
  lng,
  radiusM,
}: {
  lat: number | null;
  lng: number | null;
  radiusM: number;
}): Geofence | null {
  return lat === null || lng === null ? null : { lat, lng, radiusM };
}

export function evaluatePosition(geofence: Geofence, position: MeasuredPosition): GeofenceReading {
  const { accuracyM } = position;
  const distanceM = getDistanceM(geofence, position);
  const allowanceM = isPrecise(accuracyM) ? Math.min(accuracyM, MAX_ACCURACY_ALLOWANCE_M) : 0;
  const remainingM = Math.max(distanceM - geofence.radiusM - allowanceM, 0);
  const preciseResult = remainingM > 0 ? "outside_geofence" : "allowed";
  return {
    result: isPrecise(accuracyM) ? preciseResult : "position_imprecise",
    distanceM,
    bearingRadians: getBearingRadians(geofence, position),
    accuracyM,
    remainingM,
  };
}
