import { roleTagsSchema } from "@/lib/team/role-tags";

function getError(draft: string) {
  return roleTagsSchema.safeParse({ selected: [], draft }).error?.issues[0]?.message;
}

test("typed text is saved with the selected tags, split at commas", () => {
  const roleTags = roleTagsSchema.parse({ selected: ["Barista"], draft: " Head  chef, ,Baker," });

  expect(roleTags).toEqual(["Barista", "Head chef", "Baker"]);
});

test("a tag typed in another case is not added twice", () => {
  expect(roleTagsSchema.parse({ selected: ["Virėja"], draft: "VIRĖJA" })).toEqual(["Virėja"]);
});

test("a tag has at most 40 characters", () => {
  expect(getError("a".repeat(40))).toBeUndefined();
  expect(getError("a".repeat(41))).toBe("Use 40 characters at most.");
});

test("a member has at most 20 tags", () => {
  const draft = Array.from({ length: 21 }, (_, index) => `Tag ${index}`).join(",");

  expect(getError(draft)).toBe("Choose 20 role tags at most.");
});
