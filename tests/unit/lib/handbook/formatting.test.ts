import { applyFormat, continueList, type Format } from "@/lib/handbook/formatting";

/** In these texts ‹ and › mark the selection. */
function formatMarkedText(markedText: string, format: Format) {
  const selection = { start: markedText.indexOf("‹"), end: markedText.indexOf("›") - 1 };
  const edit = applyFormat({ text: markedText.replace(/[‹›]/g, ""), selection }, format);
  return `${edit.text.slice(0, edit.selection.start)}‹›${edit.text.slice(edit.selection.end)}`;
}

test.each<[Format, string, string]>([
  ["steps", "‹›", "1. ‹›"],
  ["steps", "‹Stop\n\nClean›", "1. Stop\n\n2. Clean‹›"],
  ["steps", "1. Stop\nCle‹›an", "1. Stop\n2. Clean‹›"],
  ["steps", "1. St‹›op", "Stop‹›"],
  ["bullets", "1. St‹›op", "- Stop‹›"],
  ["heading", "‹›\nStop", "## ‹›\nStop"],
  ["warning", "Stop\n‹›Hot", "Stop\n> Hot‹›"],
  ["bold", "Be ‹›", "Be **‹›**"],
  ["bold", "Labai ka‹›ršta.", "Labai **karšta**‹›."],
  ["bold", "Be **car‹›eful**", "Be careful‹›"],
  ["bold", "Be‹ very ›careful", "Be **very** ‹›careful"],
  ["bold", "‹1. Stop\n2. Clean›", "1. **Stop**\n2. **Clean**‹›"],
  ["table", "Lim‹›its", "Limits\n\n| ‹› |  |\n| --- | --- |\n|  |  |\n"],
])("%s turns %j into %j", (format, markedText, expected) => {
  expect(formatMarkedText(markedText, format)).toBe(expected);
});

test.each([
  ["9. Stop", "9. Stop\n10. "],
  ["1. Wash\n   - hands", "1. Wash\n   - hands\n   - "],
  ["1. Stop\n2. ", "1. Stop\n\n"],
  ["Stop", "Stop\n"],
])("Enter after %j gives %j", (text, expected) => {
  expect(continueList(text, `${text}\n`)).toBe(expected);
});

test("deleting a marker does not bring it back", () => {
  expect(continueList("1. Stop\n2", "1. Stop\n")).toBe("1. Stop\n");
});
