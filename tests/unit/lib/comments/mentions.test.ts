import {
  filterSuggestions,
  findMentionQuery,
  insertMention,
  listMentionSuggestions,
  resolveMentions,
} from "@/lib/comments/mentions";
import { AUDIENCE } from "@/tests/support/comment-factories";

const suggestions = listMentionSuggestions(AUDIENCE, "ruta");

function listSuggestions(text: string) {
  const query = findMentionQuery(text, text.length);
  return query ? filterSuggestions(suggestions, query) : [];
}

test.each([
  ["Is it right @Ma", ["Marta Balčiūnė", "Managers"]],
  ["@EGLE", ["Eglė Vaitkutė"]],
  ["@balciu", ["Marta Balčiūnė"]],
  ["(@jonas z", ["Jonas Žukas"]],
  ["@bar", ["Barista"]],
  ["@ruta", []],
  ["@Marta ", []],
  ["write to info@ma", []],
  ["no mention", []],
])("typing %j suggests %j", (text, expectedNames) => {
  expect(listSuggestions(text).map((suggestion) => suggestion.name)).toEqual(expectedNames);
});

test("people on shift are suggested first", () => {
  expect(listSuggestions("@")[0]?.name).toBe("Marta Balčiūnė");
});

test("a suggestion replaces the query in the middle of a text", () => {
  const text = "Ask @ma today";
  expect(insertMention(text, findMentionQuery(text, 7)!, suggestions[0]!)).toEqual({
    text: "Ask @Marta today",
    cursorIndex: 11,
  });
});

test("a shared first name is inserted in full", () => {
  expect(listSuggestions("@jonas").map(({ labels }) => labels[0])).toEqual([
    "Jonas Petraitis",
    "Jonas Žukas",
  ]);
});

test("mentions typed by hand resolve to ids, once each", () => {
  expect(resolveMentions("@egle, @Eglė @jonas zukas @BARISTA @vadovai!", suggestions)).toEqual({
    mentionedMembershipIds: ["egle", "jonas-2"],
    mentionedNames: ["Eglė Vaitkutė", "Jonas Žukas"],
    mentionedRoleTags: ["Barista"],
    mentionsManagers: true,
  });
});

test.each(["@Martas", "info@marta.lt", "@Jonas", "Marta"])("%j mentions nobody", (text) => {
  expect(resolveMentions(text, suggestions).mentionedMembershipIds).toEqual([]);
});

test("a chosen suggestion wins over another person with the same label", () => {
  const chosen = { kind: "person" as const, value: "other", name: "Marta", labels: ["Marta"] };
  const { mentionedMembershipIds } = resolveMentions("@Marta", [chosen, ...suggestions]);
  expect(mentionedMembershipIds).toEqual(["other"]);
});
