import { describeError, getErrorText, i18n } from "@/lib/i18n";
import { catalogs } from "@/lib/i18n/catalogs";
import { namespaces } from "@/lib/i18n/en";

function listTexts(catalog: object, prefix = ""): [string, string][] {
  return Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : listTexts(value, `${prefix}${key}.`),
  );
}

/** The plural forms of a key share one list, since an English `_one` may omit the count. */
function getPlaceholdersByKey(catalog: object) {
  const placeholdersByKey: Record<string, string[]> = {};
  for (const [key, text] of listTexts(catalog)) {
    const stem = key.replace(/_(one|few|many|other)$/, "");
    const placeholders = [...(placeholdersByKey[stem] ?? []), ...(text.match(/{{.+?}}/g) ?? [])];
    placeholdersByKey[stem] = [...new Set(placeholders)].sort();
  }
  return placeholdersByKey;
}

afterEach(() => i18n.changeLanguage("en"));

test("both languages have the same keys and placeholders", () => {
  expect(getPlaceholdersByKey(catalogs.lt)).toEqual(getPlaceholdersByKey(catalogs.en));
});

test("no error code is defined in two namespaces", () => {
  const codes = Object.values(namespaces).flatMap(({ errors }) => Object.keys(errors));

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});

test.each([
  [21, "simbolį"],
  [2, "simbolius"],
  [11, "simbolių"],
])("the Lithuanian count %i takes the form %s", (count, expectedForm) => {
  expect(i18n.t("common.validation.tooLong", { count, lng: "lt" })).toContain(expectedForm);
});

test("a user's text is interpolated as typed", () => {
  const name = "<b>A & B</b> {{name}} $t(common.save)";

  expect(i18n.t("common.switchLocation", { name })).toBe(`${name}. Switch location`);
});

test("an error text is in the current language", async () => {
  await i18n.changeLanguage("lt");

  expect(getErrorText("forbidden")).toBe(catalogs.lt.errors.forbidden);
});

test("an error's details are not read as i18next options", () => {
  expect(describeError({ code: "forbidden", details: { lng: "lt" } })).toBe(
    catalogs.en.errors.forbidden,
  );
});

test.each([{ code: "unlisted_code" }, new TypeError("x is undefined"), null])(
  "the unknown error %p gets the general text",
  (error) => {
    expect(describeError(error)).toBe(catalogs.en.common.unknownError);
  },
);

test("a catalog added at run time falls back to English for its missing keys", async () => {
  i18n.addResourceBundle("pl", "translation", { common: { save: "Zapisz" } });
  await i18n.changeLanguage("pl");

  expect([i18n.t("common.save"), i18n.t("common.cancel")]).toEqual(["Zapisz", "Cancel"]);
});
