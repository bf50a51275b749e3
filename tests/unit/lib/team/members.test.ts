import { canManageMember, groupMembers, type Member, ROLES } from "@/lib/team/members";

function createMember(displayName: string, fields: Partial<Member> = {}) {
  const defaults = { kind: "person", role: "staff", roleTags: [], active: true };
  return { ...defaults, displayName, ...fields } as Member;
}

const MEMBERS = [
  createMember("Tomas"),
  createMember("Šarūnas", { roleTags: ["Cleaner"] }),
  createMember("Scrubber", { kind: "robot", roleTags: ["Cleaner"] }),
  createMember("Asta", { active: false }),
];

function getNames(query: string) {
  return Object.values(groupMembers(MEMBERS, query, "lt")).map((members) =>
    members.map((member) => member.displayName),
  );
}

test("members are grouped, and sorted in the language's alphabet", () => {
  expect(getNames("")).toEqual([["Šarūnas", "Tomas"], ["Scrubber"], ["Asta"]]);
});

test.each([
  ["sarunas", ["Šarūnas"]],
  ["cleaner", ["Šarūnas", "Scrubber"]],
  ["robot", ["Scrubber"]],
])("searching for %s finds %j", (query, expectedNames) => {
  expect(getNames(query).flat()).toEqual(expectedNames);
});

test.each([
  ["owner", ["staff", "manager", "owner"]],
  ["manager", ["staff"]],
  ["staff", []],
] as const)("%s manages %j", (actorRole, expectedRoles) => {
  expect(ROLES.filter((role) => canManageMember(actorRole, { role }))).toEqual(expectedRoles);
});
