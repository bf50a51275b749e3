import { layOutPlot } from "@/lib/food-safety/plot";

const LIMITS = { minC: 0, maxC: 5 };
const SIZE = { width: 120, height: 120, inset: 10 };

test("a reading over the limit is drawn above the band", () => {
  const samples = [
    { position: 0, valueC: 0 },
    { position: 1, valueC: 10 },
  ];
  expect(layOutPlot(samples, LIMITS, SIZE)).toEqual({
    bandTop: 60,
    bandBottom: 110,
    points: [
      { x: 10, y: 110 },
      { x: 110, y: 10 },
    ],
  });
});

test("a single reading is centered", () => {
  const { points } = layOutPlot([{ position: 7, valueC: 2.5 }], LIMITS, SIZE);
  expect(points).toEqual([{ x: 60, y: 60 }]);
});
