import {
  formatLimits,
  formatTemperature,
  isWithinLimits,
  parseTemperature,
  TEMPERATURE_PRESETS,
  temperatureSchema,
  toggleSign,
} from "@/lib/temperature";

test.each([
  ["-18,5", -18.5],
  ["−18.5", -18.5],
  ["– 18", -18],
  ["−-18", -18],
  ["5,9", 5.9],
  [" +4 °C ", 4],
  [",5", 0.5],
  ["3,", 3],
  ["-0", 0],
  ["-100", -100],
  ["200", 200],
])("parses %j as %d", (text, expected) => {
  expect(parseTemperature(text)).toBe(expected);
});

test.each(["", " ", "−", ",", "abc", "1e2", "4.5.6", "5-", "1,000", "-100,1", "200.1"])(
  "refuses %j",
  (text) => {
    expect(parseTemperature(text)).toBeNull();
  },
);

test.each([
  ["", "−"],
  ["18", "−18"],
  ["−18", "18"],
  ["-18", "18"],
])("toggles the sign of %j", (text, expected) => {
  expect(toggleSign(text)).toBe(expected);
});

test.each([
  [-0.1, false],
  [0, true],
  [5, true],
  [5.01, false],
])("a fridge at %d °C passes: %s", (valueC, expected) => {
  expect(isWithinLimits(valueC, TEMPERATURE_PRESETS.fridge)).toBe(expected);
});

test.each([
  [8, "en", "8.0"],
  [5.04, "en", "5.04"],
  [-19.5, "lt", "−19,5"],
])("formats %d in %s", (valueC, language, expected) => {
  expect(formatTemperature(valueC, language)).toBe(expected);
});

test("formats limits without trailing zeros", () => {
  expect(formatLimits(TEMPERATURE_PRESETS.freezer, "en")).toBe("−25 to −18 °C");
});

test("the schema names the accepted range", () => {
  const [issue] = temperatureSchema.safeParse("").error?.issues ?? [];
  expect(issue?.message).toBe("Enter a number from −100 to 200.");
});
