import { z } from "zod";

import { MAX_NAME_LENGTH } from "@/lib/api/limits";
import { formatNumber } from "@/lib/format";
import { i18n } from "@/lib/i18n";
import { parseTemperature, type TemperatureLimits, temperatureSchema } from "@/lib/temperature";
import { createRequiredTextSchema } from "@/lib/text-schema";

import { roleTagsSchema } from "./role-tags";

const limitsSchema = z
  .object({ minC: temperatureSchema, maxC: temperatureSchema })
  .refine(({ minC, maxC }) => minC < maxC, {
    path: ["maxC"],
    error: () => i18n.t("team.machine.limitOrder"),
  });

/** `limits` is null for a robot, and for equipment whose temperature is not logged. */
export const machineFormSchema = z.object({
  displayName: createRequiredTextSchema(MAX_NAME_LENGTH),
  roleTags: roleTagsSchema,
  limits: limitsSchema.nullable(),
});

export type MachineFormOutput = z.output<typeof machineFormSchema>;
export type LimitTexts = z.input<typeof limitsSchema>;

export function formatLimitTexts({ minC, maxC }: TemperatureLimits, language: string): LimitTexts {
  return { minC: formatNumber(minC, language), maxC: formatNumber(maxC, language) };
}

export function matchesLimits(texts: LimitTexts, { minC, maxC }: TemperatureLimits): boolean {
  return parseTemperature(texts.minC) === minC && parseTemperature(texts.maxC) === maxC;
}
