import Svg, { Polyline, Rect } from "react-native-svg";

import { layOutPlot } from "@/lib/food-safety/plot";
import type { Reading } from "@/lib/food-safety/readings";
import type { TemperatureLimits } from "@/lib/temperature";
import { tones } from "@/lib/theme";

const SIZE = { width: 72, height: 32, inset: 3 };

type SparklineProps = { readings: readonly Reading[]; limits: TemperatureLimits };

/** The trend of `readings`, which come newest first, over the allowed band. */
export function Sparkline({ readings, limits }: SparklineProps) {
  if (readings.length < 2) return null;
  const samples = readings.map(({ valueC }, index) => ({ position: -index, valueC }));
  const { bandTop, bandBottom, points } = layOutPlot(samples, limits, SIZE);
  return (
    <Svg
      aria-hidden
      viewBox={`0 0 ${SIZE.width} ${SIZE.height}`}
      width="100%"
      height={SIZE.height}
      preserveAspectRatio="xMaxYMid"
    >
      <Rect
        y={bandTop}
        width={SIZE.width}
        height={bandBottom - bandTop}
        fill={tones.success.background}
      />
      <Polyline
        points={points.flatMap(({ x, y }) => [x, y]).join(" ")}
        fill="none"
        stroke={tones[readings[0]?.pass ? "success" : "danger"].icon}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
