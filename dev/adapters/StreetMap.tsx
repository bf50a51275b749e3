import { G, Path } from "react-native-svg";

export const MAP_COLORS = {
  land: "#F2EFE9",
  building: "#E1DCD3",
  park: "#CBE5BE",
  water: "#A9D3EE",
  street: "#FFFFFF",
  avenue: "#FCE6A9",
};

const EXTENT_M = 3600;
const BLOCK_WIDTH_M = 120;
const BLOCK_HEIGHT_M = 90;

function listOffsets(stepM: number, extentM: number): number[] {
  return Array.from({ length: (2 * extentM) / stepM }, (_, index) => index * stepM - extentM);
}

function drawBuildings(x: number, y: number): string {
  const splitM = 34 + (Math.abs(x * 7 + y * 13) % 37);
  const drawBox = (left: number, top: number, width: number, height: number) =>
    `M${x + left} ${y + top}h${width}v${height}h${-width}z`;
  return (
    drawBox(12, 12, splitM, 28) +
    drawBox(17 + splitM, 12, 91 - splitM, 36) +
    drawBox(12, 54, 91 - splitM, 24) +
    drawBox(108 - splitM, 56, splitM, 22)
  );
}

const STREETS = [
  ...listOffsets(BLOCK_WIDTH_M, EXTENT_M).map((x) => `M${x} ${-EXTENT_M}V${EXTENT_M}`),
  ...listOffsets(BLOCK_HEIGHT_M, EXTENT_M).map((y) => `M${-EXTENT_M} ${y}H${EXTENT_M}`),
].join("");
const BUILDINGS = listOffsets(BLOCK_WIDTH_M, 1080)
  .flatMap((x) => listOffsets(BLOCK_HEIGHT_M, 1080).map((y) => drawBuildings(x, y)))
  .join("");
const PARKS = "M120-90h120v90H120zM-480 180h240v270h-240zM480-900h360v360H480z";
const RIVER = "M-3600 900C-1500-900-700 200-230-60S300-420 900-300 2400 600 3600-400";
const AVENUES = `M${-EXTENT_M} 90H${EXTENT_M}M-360 ${-EXTENT_M}V${EXTENT_M}`;

/** An invented town. Its unit is the meter and its origin is the demo pin. */
export function StreetMap() {
  return (
    <G transform="rotate(-14) translate(-34 -24)">
      <Path d={BUILDINGS} fill={MAP_COLORS.building} />
      <Path d={PARKS} fill={MAP_COLORS.park} />
      <Path d={STREETS} stroke={MAP_COLORS.street} strokeWidth={11} />
      <Path d={RIVER} stroke={MAP_COLORS.water} strokeWidth={48} fill="none" />
      <Path d={AVENUES} stroke={MAP_COLORS.avenue} strokeWidth={16} />
    </G>
  );
}
