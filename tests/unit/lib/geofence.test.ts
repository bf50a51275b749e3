import { evaluatePosition, getGeofence } from "@/lib/geofence";
import { getDiagramLayout } from "@/lib/geofence-diagram";
import geofenceCases from "@/tests/cases/geofence.json";

const GEOFENCE = { lat: 54.6872, lng: 25.2797, radiusM: 100 };
const SIZE = { width: 320, height: 260 };

describe("evaluatePosition", () => {
  test.each(geofenceCases.cases)("$name", ({ location, position, ...expected }) => {
    const { distanceM, result } = evaluatePosition(location, position);

    expect(Math.abs(distanceM - expected.expectedDistanceM)).toBeLessThanOrEqual(0.05);
    expect(result).toBe(expected.expectedResult);
  });

  test("reports the bearing and the distance left to the allowance", () => {
    const reading = evaluatePosition(GEOFENCE, { lat: 54.6899556, lng: 25.2837005, accuracyM: 10 });

    expect((reading.bearingRadians * 180) / Math.PI).toBeCloseTo(40, 1);
    expect(reading.remainingM).toBeCloseTo(290, 1);
  });
});

test("a pin at latitude 0 and longitude 0 is a geofence", () => {
  expect(getGeofence({ lat: 0, lng: 0, radiusM: 100 })).not.toBeNull();
  expect(getGeofence({ lat: null, lng: null, radiusM: 100 })).toBeNull();
});

describe("getDiagramLayout", () => {
  function getLayout(distanceM: number, bearingRadians: number) {
    const layout = getDiagramLayout(SIZE, 100, { distanceM, bearingRadians, accuracyM: 40 });
    const position = layout.position!;
    const offset = { x: position.x - layout.center.x, y: position.y - layout.center.y };
    return { ...layout, position, offset };
  }

  test("draws a nearby position and its accuracy to scale", () => {
    const { offset, position, zoneRadius } = getLayout(60, Math.PI / 2);

    expect(offset.x / zoneRadius).toBeCloseTo(0.6);
    expect(position.haloRadius / zoneRadius).toBeCloseTo(0.4);
  });

  test.each([-2.5, -1, 0, 0.7, Math.PI / 2, 3])(
    "keeps a distant position in view, outside the zone, at bearing %d",
    (bearingRadians) => {
      const { offset, position, zoneRadius } = getLayout(2_000_000, bearingRadians);

      expect(Math.atan2(offset.x, -offset.y)).toBeCloseTo(bearingRadians);
      expect(Math.hypot(offset.x, offset.y)).toBeGreaterThan(zoneRadius);
      expect(Math.abs(position.x - SIZE.width / 2)).toBeLessThan(SIZE.width / 2);
      expect(Math.abs(position.y - SIZE.height / 2)).toBeLessThan(SIZE.height / 2);
    },
  );
});
