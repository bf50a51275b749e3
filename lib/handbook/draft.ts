import { z } from "zod";

import { MAX_TITLE_LENGTH } from "@/lib/api/limits";
import { createOptionalTextSchema, createRequiredTextSchema } from "@/lib/text-schema";

import type { ProcedureText } from "./procedures";

const MAX_BODY_LENGTH = 200_000;

export type DraftText = Pick<ProcedureText, "title" | "bodyMarkdown" | "language">;

/** An unsaved edit. It is stored on the phone as JSON. */
export type ProcedureDraft = DraftText & {
  /** For a new procedure it is generated with the draft, so a repeated save creates one record. */
  procedureId: string;
  /** The revision that the edit started from. Null while the text is not on the server. */
  baseRevision: number | null;
  /** For a version: the revision of the original when the edit started. */
  sourceRevision?: number;
};

export type DraftErrors = Partial<Record<"title" | "bodyMarkdown", string>>;

export type ConflictChoice = "combine" | "mine" | "theirs";

export function hasSameText(first: DraftText, second: DraftText): boolean {
  return (
    first.title === second.title &&
    first.bodyMarkdown === second.bodyMarkdown &&
    first.language === second.language
  );
}

export function validateDraft(draft: DraftText, requiresBody: boolean): DraftErrors | null {
  const createBodySchema = requiresBody ? createRequiredTextSchema : createOptionalTextSchema;
  const { error } = z
    .object({
      title: createRequiredTextSchema(MAX_TITLE_LENGTH),
      bodyMarkdown: createBodySchema(MAX_BODY_LENGTH),
    })
    .safeParse(draft);
  if (!error) return null;
  const { title, bodyMarkdown } = z.flattenError(error).fieldErrors;
  return { title: title?.[0], bodyMarkdown: bodyMarkdown?.[0] };
}

/** Returns the fields that rebase `draft` on `stored`, the text that someone else saved. */
export function resolveConflict(
  draft: DraftText,
  stored: ProcedureText,
  choice: ConflictChoice,
): Partial<ProcedureDraft> {
  const { title, bodyMarkdown, language, revision: baseRevision } = stored;
  if (choice === "theirs") return { title, bodyMarkdown, language, baseRevision };
  if (choice === "mine" || draft.bodyMarkdown.trim() === bodyMarkdown) return { baseRevision };
  return { bodyMarkdown: `${bodyMarkdown}\n\n---\n\n${draft.bodyMarkdown}`, baseRevision };
}
