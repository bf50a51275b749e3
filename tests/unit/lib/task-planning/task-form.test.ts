import { createBlankValues, createDuplicateValues } from "@/lib/task-planning/task-form";
import type { TaskTemplate } from "@/lib/task-planning/types";

const VILNIUS = { timezone: "Europe/Vilnius", dayStartHour: 4 };

test.each([
  ["08:52", "2027-01-11T06:52:00Z", "2027-01-11", "10:00"],
  ["23:30", "2027-01-11T21:30:00Z", "2027-01-11", "01:00"],
  ["03:10, before the day start", "2027-01-12T01:10:00Z", "2027-01-12", "05:00"],
])("a task created at %s is due later by default", (_name, now, startDate, dueTime) => {
  expect(createBlankValues(Date.parse(now), VILNIUS)).toMatchObject({ startDate, dueTime });
});

test("a duplicate starts today and keeps its check kind only while the module is on", () => {
  const template = { startDate: "2026-12-01", checkKind: "cleaning" } as TaskTemplate;

  expect(createDuplicateValues(template, "2027-01-11", ["cleaningSchedule"])).toMatchObject({
    startDate: "2027-01-11",
    checkKind: "cleaning",
  });
  expect(createDuplicateValues(template, "2027-01-11", ["safetyChecks"]).checkKind).toBeNull();
});
