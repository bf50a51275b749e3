import { describeRangeError, getPresetRange } from "@/lib/reports/range";

test.each([
  ["thisWeek", "2027-01-11", "2027-01-11", "2027-01-17"],
  ["thisWeek", "2027-01-10", "2027-01-04", "2027-01-10"],
  ["lastWeek", "2027-01-06", "2026-12-28", "2027-01-03"],
  ["thisMonth", "2027-01-31", "2027-01-01", "2027-01-31"],
  ["lastMonth", "2027-01-11", "2026-12-01", "2026-12-31"],
  ["lastMonth", "2028-03-31", "2028-02-01", "2028-02-29"],
] as const)("%s on %s is %s to %s", (preset, today, from, to) => {
  expect(getPresetRange(preset, today)).toEqual({ from, to });
});

test.each([
  ["2027-01-11", undefined],
  ["2026-01-11", undefined],
  ["2026-01-10", "A report covers 366 days at most. Choose a shorter period."],
  ["2027-01-12", "The end date is before the start date."],
])("a range from %s to 2027-01-11 gives %s", (from, expected) => {
  expect(describeRangeError({ from, to: "2027-01-11" })).toBe(expected);
});
