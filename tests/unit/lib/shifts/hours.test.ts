import { getWorkedSeconds } from "@/lib/shifts/hours";
import businessDayCases from "@/tests/cases/business-day.json";

const OPEN_SHIFT = { clockInAt: "2027-01-11T06:00:00Z", clockOutAt: null };

test.each(businessDayCases.shiftHours)("$name lasts $expectedHours hours", (shift) => {
  expect(getWorkedSeconds(shift, 0)).toBe(shift.expectedHours * 3600);
});

test("an open shift runs until now", () => {
  expect(getWorkedSeconds(OPEN_SHIFT, "2027-01-11T06:30:00Z")).toBe(1800);
});

test("an open shift is never negative", () => {
  expect(getWorkedSeconds(OPEN_SHIFT, "2027-01-11T05:59:59Z")).toBe(0);
});
