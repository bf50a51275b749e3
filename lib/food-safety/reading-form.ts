import { z } from "zod";

import { i18n } from "@/lib/i18n";
import { isWithinLimits, type TemperatureLimits, temperatureSchema } from "@/lib/temperature";
import { createOptionalTextSchema } from "@/lib/text-schema";

const MAX_NOTE_LENGTH = 2000;

export type ReadingInput = { valueC: number; note: string };

/** A reading outside `limits` needs a note with the corrective action. */
export function createReadingSchema(limits: TemperatureLimits) {
  return z
    .object({ valueC: temperatureSchema, note: createOptionalTextSchema(MAX_NOTE_LENGTH) })
    .refine(({ valueC, note }) => note !== "" || isWithinLimits(valueC, limits), {
      path: ["note"],
      error: () => i18n.t("foodSafety.log.actionRequired"),
    });
}

export function getVerdict(valueC: number | null, limits: TemperatureLimits) {
  if (valueC === null) return "blank";
  if (isWithinLimits(valueC, limits)) return "pass";
  return valueC > limits.maxC ? "tooWarm" : "tooCold";
}
