import type { Coordinates } from "./adapters/types";

const MAX_COORDINATES_LENGTH = 100;

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
// The groups are the sign, degrees, minutes and seconds.
const ANGLE = String.raw`([+\-−–]?)(${NUMBER})(?: ?[°º](?: ?(${NUMBER})['′’](?: ?(${NUMBER})["″”])?)?)?`;
const COORDINATES_PATTERN = new RegExp(
  String.raw`^\(? ?${ANGLE} ?([NS]?)(?: ?[,;] ?| )${ANGLE} ?([EW]?) ?\)?$`,
);
// "54,68" is half of a pair with decimal commas, not two whole degrees.
const SINGLE_NUMBER_PATTERN = new RegExp(`^.?${NUMBER}$`);

function parseDecimal(text = "0"): number {
  return Number(text.replace(",", "."));
}

function parseAngle([sign, degrees, minutes, seconds, hemisphere]: (string | undefined)[]): number {
  const isNegative = (sign !== "" && sign !== "+") || hemisphere === "S" || hemisphere === "W";
  const angle = parseDecimal(degrees) + parseDecimal(minutes) / 60 + parseDecimal(seconds) / 3600;
  return isNegative ? -angle : angle;
}

/**
 * Reads a latitude and a longitude as map apps copy them: `54.6872, 25.2797`, with decimal commas,
 * with hemisphere letters, or in degrees, minutes and seconds. Returns null for anything else.
 */
export function parseCoordinates(text: string): Coordinates | null {
  if (text.length > MAX_COORDINATES_LENGTH) return null;
  const normalizedText = text.trim().replace(/\s+/g, " ").toUpperCase();
  const match = COORDINATES_PATTERN.exec(normalizedText);
  if (!match || SINGLE_NUMBER_PATTERN.test(normalizedText)) return null;
  const lat = parseAngle(match.slice(1, 6));
  const lng = parseAngle(match.slice(6, 11));
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

/** Six decimals are about 0.1 m. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return [lat, lng].map((angle) => Number(angle.toFixed(6))).join(", ");
}
