import { findTimesError, toShiftTimes, toTimeFields } from "@/lib/shifts/shift-times";

const TIME_ZONE = "Europe/Vilnius";

test("an end time before the start time is on the next day, across a DST change too", () => {
  const fields = { day: "2027-03-27", startTime: "22:00", endTime: "06:00" };

  expect(toShiftTimes(fields, TIME_ZONE)).toEqual({
    clockInAt: "2027-03-27T20:00:00.000Z",
    clockOutAt: "2027-03-28T03:00:00.000Z",
  });
});

test("correcting the end keeps the start's seconds", () => {
  const original = { clockInAt: "2027-01-10T09:30:41.5Z", clockOutAt: "2027-01-11T01:30:41.5Z" };
  const fields = { ...toTimeFields(original, TIME_ZONE), endTime: "17:45" };

  expect(toShiftTimes(fields, TIME_ZONE, original)).toEqual({
    clockInAt: original.clockInAt,
    clockOutAt: "2027-01-10T15:45:00.000Z",
  });
});

test("correcting the start keeps an end in the repeated hour of a DST change", () => {
  const original = { clockInAt: "2027-10-30T19:00:00Z", clockOutAt: "2027-10-31T01:30:00Z" };
  const fields = { ...toTimeFields(original, TIME_ZONE), startTime: "21:00" };

  expect(toShiftTimes(fields, TIME_ZONE, original).clockOutAt).toBe(original.clockOutAt);
});

test.each([
  ["2027-01-11T05:00:00Z", "2027-01-11T06:00:00Z", null],
  ["2027-01-11T05:00:00Z", "2027-01-11T05:00:00Z", "shift_reversed"],
  ["2027-01-11T05:00:00Z", "2027-01-11T06:01:00Z", "shift_in_future"],
  ["2027-01-11T06:01:00Z", null, "shift_in_future"],
  ["2027-01-10T05:59:00Z", null, "shift_too_long"],
])("%s to %s gives %s at 06:00", (clockInAt, clockOutAt, expectedCode) => {
  expect(findTimesError({ clockInAt, clockOutAt }, "2027-01-11T06:00:00Z")).toBe(expectedCode);
});
