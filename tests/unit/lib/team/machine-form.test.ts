import { formatLimitTexts, type LimitTexts, machineFormSchema } from "@/lib/team/machine-form";

function parseForm(limits: LimitTexts | null) {
  const roleTags = { selected: [], draft: "" };
  return machineFormSchema.safeParse({ displayName: "Freezer", roleTags, limits });
}

test.each(["en", "lt"])("limits formatted in %s are read back unchanged", (language) => {
  const limits = { minC: -25.25, maxC: -18 };

  expect(parseForm(formatLimitTexts(limits, language)).data?.limits).toEqual(limits);
});

test("reversed limits are reported at the upper one", () => {
  expect(parseForm({ minC: "−18", maxC: "−25" }).error?.issues).toMatchObject([
    { path: ["limits", "maxC"], message: "Must be above the lowest." },
  ]);
});

test("an empty limit is reported at its own field only", () => {
  expect(parseForm({ minC: "", maxC: "5" }).error?.issues).toMatchObject([
    { path: ["limits", "minC"] },
  ]);
});

test("equipment needs no limits", () => {
  expect(parseForm(null).data?.limits).toBeNull();
});
