/** The edits that the formatting bar makes to Markdown. */

export type Selection = { start: number; end: number };
type TextEdit = { text: string; selection: Selection };
export type Format = "steps" | "bullets" | "heading" | "bold" | "warning" | "table";

type LineFormat = Exclude<Format, "bold" | "table">;

const LINE_PREFIXES: Record<LineFormat, RegExp> = {
  steps: /^\d+[.)] /,
  bullets: /^[-*+] /,
  heading: /^#{1,6} /,
  warning: /^> ?/,
};
const LIST_ITEM = /^( *)(?:(\d+)([.)])|([-*+])) (.*)$/;
const BOLD = "**";
const EMPTY_TABLE = "|  |  |\n| --- | --- |\n|  |  |";

export function applyFormat(edit: TextEdit, format: Format): TextEdit {
  if (format === "bold") return toggleBold(edit);
  if (format === "table") return insertTable(edit);
  return toggleLinePrefix(edit, format);
}

/** After Enter at the end of the text, starts the next list item, or ends the list on an empty one. */
export function continueList(previousText: string, text: string): string {
  if (text !== `${previousText}\n`) return text;
  const lineStart = getLineStart(previousText, previousText.length);
  const match = LIST_ITEM.exec(previousText.slice(lineStart));
  if (!match) return text;
  const [, indent, number, delimiter, bullet, content] = match;
  if (!content) return `${previousText.slice(0, lineStart)}\n`;
  return `${text}${indent}${bullet ?? `${Number(number) + 1}${delimiter}`} `;
}

function getLineStart(text: string, index: number): number {
  return text.slice(0, index).lastIndexOf("\n") + 1;
}

function getLineEnd(text: string, index: number): number {
  return `${text}\n`.indexOf("\n", index);
}

/** Replaces `range`, and puts the caret `caretOffset` characters into the replacement. */
function replaceRange(text: string, range: Selection, replacement: string, caretOffset?: number) {
  const caret = range.start + (caretOffset ?? replacement.length);
  return {
    text: text.slice(0, range.start) + replacement + text.slice(range.end),
    selection: { start: caret, end: caret },
  };
}

function toggleLinePrefix({ text, selection }: TextEdit, format: LineFormat): TextEdit {
  const range = {
    start: getLineStart(text, selection.start),
    end: getLineEnd(text, selection.end),
  };
  const lines = text.slice(range.start, range.end).split("\n");
  const isAffected = (line: string) => lines.length === 1 || line.trim() !== "";
  const isRemoval = lines.filter(isAffected).every((line) => LINE_PREFIXES[format].test(line));
  const previousLine = text.slice(0, range.start).split("\n").at(-2) ?? "";
  let stepNumber = Number(LIST_ITEM.exec(previousLine)?.[2] ?? 0);

  const formattedLines = lines.map((line) => {
    const oldPrefix = Object.values(LINE_PREFIXES).find((prefix) => prefix.test(line));
    const content = oldPrefix ? line.replace(oldPrefix, "") : line;
    if (isRemoval || !isAffected(line)) return content;
    stepNumber += 1;
    return (
      { steps: `${stepNumber}. `, bullets: "- ", heading: "## ", warning: "> " }[format] + content
    );
  });
  return replaceRange(text, range, formattedLines.join("\n"));
}

function toggleBold({ text, selection }: TextEdit): TextEdit {
  const range = selection.start === selection.end ? findWord(text, selection.start) : selection;
  const selected = text.slice(range.start, range.end);
  const outerRange = { start: range.start - BOLD.length, end: range.end + BOLD.length };
  if (text.slice(outerRange.start, outerRange.end) === BOLD + selected + BOLD) {
    return replaceRange(text, outerRange, selected);
  }
  if (!selected) return replaceRange(text, range, BOLD + BOLD, BOLD.length);
  // Markdown ignores a marker that has whitespace on its inner side, or that spans two items.
  const boldText = selected.replace(
    /^((?:\d+[.)] |[-+>] |#+ )? *)(\S(?:.*\S)?)/gm,
    (_, prefix: string, content: string) => prefix + BOLD + content.replaceAll(BOLD, "") + BOLD,
  );
  return replaceRange(text, range, boldText);
}

function findWord(text: string, index: number): Selection {
  const isWordCharacter = (character = " ") => /[^\s*.,:;!?()]/.test(character);
  let [start, end] = [index, index];
  while (isWordCharacter(text[start - 1])) start -= 1;
  while (isWordCharacter(text[end])) end += 1;
  return { start, end };
}

function insertTable({ text, selection }: TextEdit): TextEdit {
  const lineEnd = getLineEnd(text, selection.end);
  const separator = text.slice(0, lineEnd).trim() === "" ? "" : "\n\n";
  const firstCellOffset = separator.length + "| ".length;
  const range = { start: lineEnd, end: lineEnd };
  return replaceRange(text, range, `${separator}${EMPTY_TABLE}\n`, firstCellOffset);
}
