import { z } from "zod";

import { i18n } from "@/lib/i18n";

/** Keyboards add a trailing space and a capital letter; the server makes the exact check. */
export function createEmailSchema() {
  return z
    .string()
    .trim()
    .toLowerCase()
    .regex(z.regexes.unicodeEmail, { error: () => i18n.t("common.validation.email") });
}
