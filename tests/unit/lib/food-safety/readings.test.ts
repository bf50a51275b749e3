import { mergeReadings } from "@/lib/food-safety/readings";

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
