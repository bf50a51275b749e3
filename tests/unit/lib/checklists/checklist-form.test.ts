import { checklistFormSchema, moveItem, splitItemTexts } from "@/lib/checklists/checklist-form";

function parseValues(values: object) {
  const defaults = { name: "Closing", itemIds: [], itemsById: {}, draft: "" };
  return checklistFormSchema.safeParse({ ...defaults, ...values });
}

test.each([
  ["Mop\r\n\r\n  Lock up \rLeave", ["Mop", "Lock up", "Leave"]],
  ["- Mop\n•\tLock up\n* Leave", ["Mop", "Lock up", "Leave"]],
  ["1. Mop\n10) Lock up\n- [ ] Leave", ["Mop", "Lock up", "Leave"]],
  ["-18 °C or colder\n1.5 l of milk", ["-18 °C or colder", "1.5 l of milk"]],
  [" \n", []],
])("pasted text %j gives the items %j", (text, expectedTexts) => {
  expect(splitItemTexts(text)).toEqual(expectedTexts);
});

test.each([
  ["c", 0, "cab"],
  ["a", 1, "bac"],
  ["d", 1, "adbc"],
])("moving %s to index %i gives %s", (item, index, expectedOrder) => {
  expect(moveItem(["a", "b", "c"], item, index).join("")).toBe(expectedOrder);
});

test("the draft is saved as the last item, and a deleted item is left out", () => {
  const itemsById = { a: { text: " Mop ", required: false }, b: { text: "", required: true } };

  expect(parseValues({ itemIds: ["a"], itemsById, draft: "Lock up" }).data?.items).toEqual([
    { id: "a", text: "Mop", required: false },
    { text: "Lock up", required: true },
  ]);
});

test("100 items of 200 code points are valid", () => {
  expect(parseValues({ draft: `${"🧹".repeat(200)}\n`.repeat(100) }).success).toBe(true);
});

test.each([
  ["no items", {}, "draft"],
  ["101 items", { draft: "Mop\n".repeat(101) }, "draft"],
  ["a draft of 201 characters", { draft: "a".repeat(201) }, "draft"],
  [
    "a blank item",
    { itemIds: ["a"], itemsById: { a: { text: " ", required: true } } },
    "itemsById.a.text",
  ],
])("a checklist with %s is invalid", (_name, values, expectedPath) => {
  expect(parseValues(values).error?.issues.map(({ path }) => path.join("."))).toEqual([
    expectedPath,
  ]);
});
