/** Counts as the server does: an emoji is one code point, but two of `text.length`. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Lowercases `text` and removes its diacritics, so that "ruta" equals "Rūta". */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "");
}

export function splitWords(text: string): string[] {
  return text.split(/\s+/).filter((word) => word !== "");
}

/** Whether `text` contains every word of `query`, ignoring case and diacritics. */
export function matchesQuery(text: string, query: string): boolean {
  const foldedText = foldText(text);
  return splitWords(foldText(query)).every((word) => foldedText.includes(word));
}

/** A list up to this long is read faster than it is searched. */
export const MAX_UNSEARCHABLE_COUNT = 8;
