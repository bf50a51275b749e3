import { addDays, getBusinessDay, getDueAt } from "@/lib/business-day";
import cases from "@/tests/cases/business-day.json";

test.each(cases.businessDay)("business day: $name", (testCase) => {
  expect(getBusinessDay(testCase.instant, testCase)).toBe(testCase.expectedBusinessDay);
});

test.each(cases.dueAt)("due instant: $name", (testCase) => {
  expect(getDueAt(testCase.businessDay, testCase.dueTime, testCase)).toEqual(
    new Date(testCase.expectedDueAt),
  );
});

test.each([
  ["2027-01-01", -1, "2026-12-31"],
  ["2028-02-28", 1, "2028-02-29"],
  ["2027-03-27", 2, "2027-03-29"],
])("%s plus %i days is %s", (day, dayCount, expectedDay) => {
  expect(addDays(day, dayCount)).toBe(expectedDay);
});
