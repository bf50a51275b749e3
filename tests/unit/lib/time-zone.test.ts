import fc from "fast-check";

import { toInstant, toWallClock } from "@/lib/time-zone";

const timeZones = fc.constantFrom(
  "Europe/Vilnius",
  "America/Los_Angeles",
  "America/Santiago",
  "Asia/Kathmandu",
  "Australia/Lord_Howe",
  "Pacific/Kiritimati",
  "UTC",
);
const instants = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2035, 0) });
const options = { seed: 1, numRuns: 2000 };

afterEach(() => jest.restoreAllMocks());

test("the wall clock equals the runtime's own", () => {
  fc.assert(
    fc.property(instants, timeZones, (instant, timeZone) => {
      const { day, time } = toWallClock(instant, timeZone);
      expect(`${day} ${time}`).toBe(
        new Date(instant).toLocaleString("sv-SE", { timeZone }).slice(0, 16),
      );
    }),
    options,
  );
});

test("a wall clock survives conversion to an instant and back", () => {
  fc.assert(
    fc.property(instants, timeZones, (instant, timeZone) => {
      const wallClock = toWallClock(instant, timeZone);
      expect(toWallClock(toInstant(wallClock, timeZone), timeZone)).toEqual(wallClock);
    }),
    options,
  );
});

test("the offset changes exactly at a DST transition", () => {
  expect(toWallClock("2027-03-28T00:59:59Z", "Europe/Vilnius").time).toBe("02:59");
  expect(toWallClock("2027-03-28T01:00:00Z", "Europe/Vilnius").time).toBe("04:00");
});

test("west of UTC, a skipped time moves forward and a repeated time takes the first", () => {
  expect(toInstant({ day: "2027-03-14", time: "02:30" }, "America/New_York")).toEqual(
    new Date("2027-03-14T07:30:00Z"),
  );
  expect(toInstant({ day: "2027-11-07", time: "01:30" }, "America/New_York")).toEqual(
    new Date("2027-11-07T05:30:00Z"),
  );
});

test("a zone that the OS lists under its former name still converts", () => {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, "DateTimeFormat").mockImplementation((locale, formatOptions) => {
    if (formatOptions?.timeZone === "Europe/Kyiv") throw new RangeError("Invalid timezone name!");
    return new DateTimeFormat(locale, formatOptions);
  });

  expect(toWallClock("2027-01-11T10:00:00Z", "Europe/Kyiv").time).toBe("12:00");
});
