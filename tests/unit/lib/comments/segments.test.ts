import fc from "fast-check";

import { listMentionSuggestions } from "@/lib/comments/mentions";
import { splitIntoSegments } from "@/lib/comments/segments";
import { AUDIENCE } from "@/tests/support/comment-factories";

const mentions = listMentionSuggestions(AUDIENCE, "ruta");

function listTexts(text: string, kind: string) {
  return splitIntoSegments(text, mentions)
    .filter((segment) => segment.kind === kind)
    .map((segment) => segment.text);
}

test.each([
  ["See https://example.com/a?b=1&c=2.", ["https://example.com/a?b=1&c=2"]],
  ["(HTTP://example.com)", ["HTTP://example.com"]],
  ["https://example.com/Crema_(coffee), yes", ["https://example.com/Crema_(coffee)"]],
  ["„https://example.com/žinynas“", ["https://example.com/žinynas"]],
  ["javascript:alert(1) ftp://example.com https://", []],
])("%j has the links %j", (text, expectedLinks) => {
  expect(listTexts(text, "link")).toEqual(expectedLinks);
});

test("a mention inside a link stays part of the link", () => {
  expect(listTexts("https://example.com/@marta and @Marta", "mention")).toEqual(["@Marta"]);
});

test("the segments always add up to the text", () => {
  const part = fc.constantFrom("@", "Marta", " ", "\n", "https://", "a.lt", "(", ")", "😀", "<b>");
  const texts = fc.array(part).map((parts) => parts.join(""));
  const joinSegments = (text: string) =>
    splitIntoSegments(text, mentions).reduce((joined, segment) => joined + segment.text, "");
  fc.assert(
    fc.property(texts, (text) => joinSegments(text) === text),
    { seed: 1 },
  );
});
