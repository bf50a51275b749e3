import {
  formatCompactDuration,
  formatDay,
  formatDayRange,
  formatDistance,
  formatDuration,
  formatNameList,
  formatNumber,
  formatRelativeDateTime,
  formatRelativeDay,
  formatShortName,
  formatTime,
  formatWeekday,
  getInitials,
} from "@/lib/format";

test.each([
  ["long", "Monday, 11 Jan", "Pirmadienis, sausio 11 d."],
  ["medium", "Mon, 11 Jan", "Pr, sausio 11 d."],
  ["short", "11 Jan", "sausio 11 d."],
  ["year", "11 Jan 2027", "2027-01-11"],
  ["month", "January 2027", "2027 m. sausis"],
] as const)("a day in the %s style", (style, expectedEnglish, expectedLithuanian) => {
  expect(formatDay("2027-01-11", "en", style)).toBe(expectedEnglish);
  expect(formatDay("2027-01-11", "lt", style)).toBe(expectedLithuanian);
});

test("a language without a shipped catalog gets English dates", () => {
  expect(formatDay("2027-01-11", "pl")).toBe("Mon, 11 Jan");
});

test("weekdays run from Monday to Sunday", () => {
  expect(formatWeekday(1, "en", "short")).toBe("Mo");
  expect(formatWeekday(7, "lt")).toBe("Sekmadienis");
});

test.each([
  ["2027-01-02", "Today"],
  ["2027-01-01", "Yesterday"],
  ["2027-01-03", "Tomorrow"],
  ["2027-01-04", "Mon, 4 Jan"],
  ["2026-12-31", "31 Dec 2026"],
])("%s relative to 2027-01-02 is %s", (day, expectedText) => {
  expect(formatRelativeDay(day, "2027-01-02", "en")).toBe(expectedText);
});

test("a range names its years only when they differ", () => {
  expect(formatDayRange("2027-01-04", "2027-01-10", "en")).toBe("4–10 Jan");
  expect(formatDayRange("2027-01-04", "2027-01-10", "lt")).toBe("sausio 4–10 d.");
  expect(formatDayRange("2027-01-25", "2027-02-07", "en")).toBe("25 Jan – 7 Feb");
  expect(formatDayRange("2026-12-28", "2027-01-03", "en")).toBe("28 Dec 2026 – 3 Jan 2027");
});

test("the hour after midnight is 00", () => {
  expect(formatTime("2027-01-11T22:05:00Z", "Europe/Vilnius")).toBe("00:05");
});

test("yesterday is determined in the given time zone", () => {
  expect(
    formatRelativeDateTime("2027-01-11T21:00:00Z", "2027-01-11T22:30:00Z", "Europe/Vilnius", "lt"),
  ).toBe("Vakar, 23:00");
});

test.each([
  [8099, "2 h 14 min", "2 h 14"],
  [7200, "2 h", "2 h 00"],
  [300, "5 min", "0 h 05"],
  [-5, "0 min", "0 h 00"],
])("%i seconds is %s", (seconds, expectedText, expectedCompactText) => {
  expect(formatDuration(seconds, "en")).toBe(expectedText);
  expect(formatCompactDuration(seconds, "en")).toBe(expectedCompactText);
});

test.each([
  [-18.5, "lt", 1, "−18,5"],
  [8, "en", 1, "8.0"],
  [-0.04, "en", 1, "0.0"],
  [100, "en", undefined, "100"],
])("%d in %s with %s fraction digits is %s", (value, language, fractionDigits, expectedText) => {
  expect(formatNumber(value, language, fractionDigits)).toBe(expectedText);
});

test.each([
  [60.4, "60\u00A0m"],
  [999.6, "1\u00A0km"],
  [1240, "1,2\u00A0km"],
  [25_400, "25\u00A0km"],
])("%d meters is %s", (meters, expectedText) => {
  expect(formatDistance(meters, "lt")).toBe(expectedText);
});

test.each([
  [" Marta  Ona Šimkutė ", "Marta Š.", "MŠ"],
  ["rūta", "rūta", "R"],
  ["", "", ""],
])("the name %j shortens to %j", (name, expectedShortName, expectedInitials) => {
  expect(formatShortName(name)).toBe(expectedShortName);
  expect(getInitials(name)).toBe(expectedInitials);
});

test("a name list counts the names past its limit", () => {
  expect(formatNameList(["Marta"], "en")).toBe("Marta");
  expect(formatNameList(["Marta", "Jonas", "Rūta"], "lt")).toBe("Marta, Jonas ir Rūta");
  expect(formatNameList(["Marta", "Jonas", "Rūta"], "en", 1)).toBe("Marta and 2 more");
});
