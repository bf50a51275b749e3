import { hasDueTimePassed, listNextDays } from "@/lib/task-planning/schedule";
import type { Recurrence } from "@/lib/task-planning/types";
import cases from "@/tests/cases/business-day.json";

const MONDAY = "2027-01-11";
const VILNIUS = { timezone: "Europe/Vilnius", dayStartHour: 4 };

function createSchedule(recurrence: Partial<Recurrence>, startDate = MONDAY, dueTime = "15:00") {
  return { startDate, dueTime, recurrence: recurrence as Recurrence };
}

test.each(cases.monthlyRecurrence)(
  "month day $monthDay of $month falls on $expectedDay",
  ({ monthDay, month, expectedDay }) => {
    const schedule = createSchedule({ type: "monthly", monthDay }, "2027-01-01");
    expect(listNextDays(schedule, `${month}-01`, 1)).toEqual([expectedDay]);
  },
);

test.each([
  [{ type: "none" }, MONDAY, [MONDAY]],
  [{ type: "none" }, "2027-01-10", []],
  [{ type: "none" }, "2030-05-01", ["2030-05-01"]],
  [{ type: "daily" }, "2026-01-01", [MONDAY, "2027-01-12", "2027-01-13"]],
  [{ type: "daily" }, "2027-03-27", ["2027-03-27", "2027-03-28", "2027-03-29"]],
  [{ type: "weekly", weekdays: [1, 4] }, MONDAY, [MONDAY, "2027-01-14", "2027-01-18"]],
  [{ type: "weekly", weekdays: [7] }, MONDAY, ["2027-01-17", "2027-01-24", "2027-01-31"]],
  [{ type: "weekly", weekdays: [] }, MONDAY, []],
  [{ type: "monthly", monthDay: 1 }, "2027-07-02", ["2027-08-01", "2027-09-01", "2027-10-01"]],
] as [Partial<Recurrence>, string, string[]][])(
  "%j starting on %s next occurs on %j",
  (recurrence, startDate, expectedDays) => {
    expect(listNextDays(createSchedule(recurrence, startDate), MONDAY, 3)).toEqual(expectedDays);
  },
);

test.each([
  ["an earlier time today", MONDAY, "08:00", "2027-01-11T06:52:00Z", true],
  ["a later time today", MONDAY, "09:00", "2027-01-11T06:52:00Z", false],
  ["an after-midnight time in the morning", MONDAY, "01:30", "2027-01-11T06:52:00Z", false],
  ["an evening time after midnight", MONDAY, "23:00", "2027-01-11T23:00:00Z", true],
  ["a start tomorrow", "2027-01-12", "08:00", "2027-01-11T06:52:00Z", false],
])("due time passed: %s", (_name, startDate, dueTime, now, expected) => {
  const schedule = createSchedule({ type: "daily" }, startDate, dueTime);
  expect(hasDueTimePassed(schedule, Date.parse(now), VILNIUS)).toBe(expected);
});
