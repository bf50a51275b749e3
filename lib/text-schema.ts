import { z } from "zod";

import { i18n } from "./i18n";
import { countCodePoints } from "./text";

// Messages are functions, so they use the language at validation time rather than at import time.

/** Trimmed text of at most `maxLength` code points; it may be empty. */
export function createOptionalTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .refine((text) => countCodePoints(text) <= maxLength, {
      error: () => i18n.t("common.validation.tooLong", { count: maxLength }),
    });
}

/** Trimmed text of 1 to `maxLength` code points. */
export function createRequiredTextSchema(maxLength: number) {
  return createOptionalTextSchema(maxLength).min(1, {
    error: () => i18n.t("common.validation.required"),
  });
}
