import { isReceiptDelayed, mergeReadings } from "@/lib/food-safety/readings";

test("the server's copy replaces a queued reading", () => {
  const queued = { id: "a", loggedAt: "2027-01-11T06:00:00.000Z", source: "queue" };
  const stored = { ...queued, source: "server" };
  expect(mergeReadings([queued], [stored])).toEqual([stored]);
});

test("readings are ordered by time, whatever its precision", () => {
  const older = { id: "a", loggedAt: "2027-01-11T06:00:00Z" };
  const newer = { id: "b", loggedAt: "2027-01-11T06:00:00.500000Z" };
  expect(mergeReadings([older], [newer])).toEqual([newer, older]);
});

test.each([
  ["06:10:00", false],
  ["06:10:01", true],
])("a 06:00 record received at %s is delayed: %s", (time, expected) => {
  expect(isReceiptDelayed("2027-01-11T06:00:00Z", `2027-01-11T${time}Z`)).toBe(expected);
});
