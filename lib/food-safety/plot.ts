import type { TemperatureLimits } from "@/lib/temperature";

type PlotSize = { width: number; height: number; inset: number };
type PlotSample = { position: number; valueC: number };

/** Maps the range of `values` onto `start`..`end`. A single value lands in the middle. */
function createScale(values: number[], start: number, end: number) {
  const min = Math.min(...values);
  const span = Math.max(...values) - min;
  return (value: number) => start + (end - start) * (span === 0 ? 0.5 : (value - min) / span);
}

/** Returns pixel coordinates on a scale that holds every sample and both limits. */
export function layOutPlot(
  samples: readonly PlotSample[],
  { minC, maxC }: TemperatureLimits,
  { width, height, inset }: PlotSize,
) {
  const positions = samples.map(({ position }) => position);
  const valuesC = samples.map(({ valueC }) => valueC);
  const getX = createScale(positions, inset, width - inset);
  const getY = createScale([minC, maxC, ...valuesC], height - inset, inset);
  return {
    bandTop: getY(maxC),
    bandBottom: getY(minC),
    points: samples.map(({ position, valueC }) => ({ x: getX(position), y: getY(valueC) })),
  };
}
