import { z } from "zod";

import { MAX_ROLE_TAG_LENGTH } from "@/lib/api/limits";
import { i18n } from "@/lib/i18n";
import { countCodePoints, splitWords } from "@/lib/text";

const MAX_ROLE_TAG_COUNT = 20;

/** The chosen tags, and text that was typed but not added yet. */
export type RoleTagsInput = { selected: string[]; draft: string };

/** The form in which the server compares tags. */
export function getRoleTagKey(roleTag: string): string {
  return roleTag.trim().toLowerCase().normalize("NFC");
}

/** Keeps the first spelling of each tag. */
export function deduplicateRoleTags(roleTags: readonly string[]): string[] {
  const keys = roleTags.map(getRoleTagKey);
  return roleTags.filter((roleTag, index) => keys.indexOf(getRoleTagKey(roleTag)) === index);
}

/** Includes the draft, so a tag that was typed is saved without a tap on Add. */
export function collectRoleTags({ selected, draft }: RoleTagsInput): string[] {
  const typedTags = draft.split(",").map((text) => splitWords(text).join(" "));
  return deduplicateRoleTags([...selected, ...typedTags.filter((roleTag) => roleTag !== "")]);
}

export const roleTagsSchema = z
  .object({ selected: z.array(z.string()), draft: z.string() })
  .transform(collectRoleTags)
  .refine((roleTags) => roleTags.every((tag) => countCodePoints(tag) <= MAX_ROLE_TAG_LENGTH), {
    error: () => i18n.t("common.validation.tooLong", { count: MAX_ROLE_TAG_LENGTH }),
  })
  .refine((roleTags) => roleTags.length <= MAX_ROLE_TAG_COUNT, {
    error: () => i18n.t("team.roleTags.tooMany", { limit: MAX_ROLE_TAG_COUNT }),
  });
