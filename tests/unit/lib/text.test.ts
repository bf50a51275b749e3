import { countCodePoints, foldText, matchesQuery } from "@/lib/text";
import { createRequiredTextSchema } from "@/lib/text-schema";

test("an emoji counts as one code point", () => {
  expect(countCodePoints("a👍")).toBe(2);
});

test("folding removes case and Lithuanian diacritics", () => {
  expect(foldText("ĄČĘĖĮŠŲŪŽ")).toBe("aceeisuuz");
});

test("a query matches when the text has all of its words, in any order", () => {
  expect(matchesQuery("Rūta Kazlauskaitė", " KAZ  ruta ")).toBe(true);
  expect(matchesQuery("Rūta Kazlauskaitė", "ruta jonas")).toBe(false);
});

test("required text is trimmed and limited by code points", () => {
  const schema = createRequiredTextSchema(2);

  expect(schema.parse(" 👍👍 ")).toBe("👍👍");
  expect(schema.safeParse("abc").error?.issues[0]?.message).toBe("Use 2 characters at most.");
  expect(schema.safeParse("  ").error?.issues[0]?.message).toBe("Fill in this field.");
});
