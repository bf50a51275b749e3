import type { GeofenceReading } from "./geofence";

/** Leaves room for the zone's label and the position's halo. */
const MARGIN = 38;
const ZONE_RADIUS_TO_HEIGHT_RATIO = 0.28;
const MIN_ZONE_RADIUS = 34;
const MIN_HALO_RADIUS = 17;

export type Point = { x: number; y: number };
type Size = { width: number; height: number };

export type DiagramLayout = {
  center: Point;
  zoneRadius: number;
  position: (Point & { haloRadius: number }) | null;
};

/**
 * Fits the zone and the position into `size`, north up. The drawing is to scale until the zone
 * reaches its minimum size; beyond that only the bearing is true.
 */
export function getDiagramLayout(
  { width, height }: Size,
  radiusM: number,
  reading: Pick<GeofenceReading, "distanceM" | "bearingRadians" | "accuracyM"> | null,
): DiagramLayout {
  const maxZoneRadius = height * ZONE_RADIUS_TO_HEIGHT_RATIO;
  if (!reading) {
    return { center: { x: width / 2, y: height / 2 }, zoneRadius: maxZoneRadius, position: null };
  }
  const direction = { x: Math.sin(reading.bearingRadians), y: -Math.cos(reading.bearingRadians) };
  const axes = [
    { length: width - 2 * MARGIN, share: Math.abs(direction.x) },
    { length: height - 2 * MARGIN, share: Math.abs(direction.y) },
  ];
  const distanceInRadii = reading.distanceM / radiusM;
  const fittingRadii = axes.map(({ length, share }) => length / (1 + distanceInRadii * share));
  const zoneRadius = Math.max(Math.min(maxZoneRadius, ...fittingRadii), MIN_ZONE_RADIUS);
  const fittingDistances = axes.map(({ length, share }) => (length - zoneRadius) / share);
  const distance = Math.min(distanceInRadii * zoneRadius, ...fittingDistances);

  // The zone moves away from the position by half of the position's distance beyond its edge.
  function getCenterOffset(component: number) {
    return (-Math.sign(component) * Math.max(distance * Math.abs(component) - zoneRadius, 0)) / 2;
  }

  const center = {
    x: width / 2 + getCenterOffset(direction.x),
    y: height / 2 + getCenterOffset(direction.y),
  };
  const accuracyRadius = ((reading.accuracyM ?? Infinity) / radiusM) * zoneRadius;
  return {
    center,
    zoneRadius,
    position: {
      x: center.x + distance * direction.x,
      y: center.y + distance * direction.y,
      haloRadius: Math.min(Math.max(accuracyRadius, MIN_HALO_RADIUS), height / 2),
    },
  };
}
