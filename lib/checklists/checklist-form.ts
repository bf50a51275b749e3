import { z } from "zod";

import { MAX_NAME_LENGTH, MAX_TITLE_LENGTH } from "../api/limits";
import type { Schemas } from "../api/types";
import { i18n } from "../i18n";
import { createRequiredTextSchema } from "../text-schema";

export type Checklist = Schemas["ChecklistResponse"];

export const MAX_ITEM_COUNT = 100;

const LINE_BREAK = /[\n\r\u2028\u2029]/;
// A dash or a number needs a space after it, so "-18 °C" and "1.5 l" keep their text.
const LIST_MARKER = /^(?:[•◦▪☐]\s*|(?:[-–*]|\d{1,3}[.)])\s+)?(?:\[[ x]?\]\s+)?/i;

const itemTextSchema = createRequiredTextSchema(MAX_TITLE_LENGTH);

export function hasLineBreak(text: string): boolean {
  return LINE_BREAK.test(text);
}

/** Returns the lines of `text` that are not blank, without their bullets or numbers. */
export function splitItemTexts(text: string): string[] {
  return text
    .split(LINE_BREAK)
    .map((line) => line.trim().replace(LIST_MARKER, ""))
    .filter((line) => line !== "");
}

export function moveItem<Item>(items: readonly Item[], item: Item, toIndex: number): Item[] {
  const otherItems = items.filter((other) => other !== item);
  return [...otherItems.slice(0, toIndex), item, ...otherItems.slice(toIndex)];
}

export const checklistFormSchema = z
  .object({
    name: createRequiredTextSchema(MAX_NAME_LENGTH),
    itemIds: z.array(z.string()),
    // Keyed by id, so a field keeps its name when it moves. Deleted items stay here for Undo.
    itemsById: z.record(z.string(), z.object({ text: z.string().trim(), required: z.boolean() })),
    // Text that was typed but not added yet. It is saved as the last items.
    draft: z.string(),
  })
  .superRefine(({ itemIds, itemsById, draft }, context) => {
    const addIssue = (path: string[], message: string) =>
      context.addIssue({ code: "custom", path, message });
    function validateText(text: string | undefined, path: string[]) {
      const issue = itemTextSchema.safeParse(text).error?.issues[0];
      if (issue) addIssue(path, issue.message);
    }

    const draftTexts = splitItemTexts(draft);
    const itemCount = itemIds.length + draftTexts.length;
    if (itemCount === 0) addIssue(["draft"], i18n.t("checklists.editor.itemRequired"));
    if (itemCount > MAX_ITEM_COUNT) {
      addIssue(["draft"], i18n.t("checklists.editor.tooManyItems", { limit: MAX_ITEM_COUNT }));
    }
    for (const id of itemIds) validateText(itemsById[id]?.text, ["itemsById", id, "text"]);
    for (const text of draftTexts) validateText(text, ["draft"]);
  })
  .transform(({ name, itemIds, itemsById, draft }) => ({
    name,
    items: [
      ...itemIds.map((id) => ({ id, ...itemsById[id]! })),
      ...splitItemTexts(draft).map((text) => ({ text, required: true })),
    ],
  }));

type ChecklistFormValues = z.input<typeof checklistFormSchema>;
export type ChecklistFields = z.output<typeof checklistFormSchema>;

export function getChecklistValues(checklist?: Checklist): ChecklistFormValues {
  const items = checklist?.items ?? [];
  return {
    name: checklist?.name ?? "",
    itemIds: items.map((item) => item.id),
    itemsById: Object.fromEntries(items.map(({ id, text, required }) => [id, { text, required }])),
    draft: "",
  };
}
