import { findMentions, type Mention } from "./mentions";

type TextSegment = { kind: "text" | "link" | "mention"; text: string };

/** A link takes balanced parentheses, and leaves the punctuation after it to the sentence. */
const LINK_PATTERN =
  /https?:\/\/(?:[^\s<>"“”„()]|\([^\s()]*\))*(?:[^\s<>"“”„().,;:!?'\]]|\([^\s()]*\))/gi;

/** Splits `text` for display. Joined together, the segments are exactly `text`. */
export function splitIntoSegments(text: string, mentions: Mention[]): TextSegment[] {
  const spans = [
    ...Array.from(text.matchAll(LINK_PATTERN), (match) => ({
      kind: "link" as const,
      start: match.index,
      end: match.index + match[0].length,
    })),
    ...findMentions(text, mentions).map((match) => ({ ...match, kind: "mention" as const })),
  ].sort((first, second) => first.start - second.start);

  const segments: TextSegment[] = [];
  let index = 0;
  for (const { kind, start, end } of spans) {
    if (start < index) continue;
    segments.push({ kind: "text", text: text.slice(index, start) });
    segments.push({ kind, text: text.slice(start, end) });
    index = end;
  }
  segments.push({ kind: "text", text: text.slice(index) });
  return segments.filter((segment) => segment.text !== "");
}
