import { z } from "zod";

import { formatNumber, MINUS_SIGN } from "@/lib/format";
import { i18n } from "@/lib/i18n";

export type TemperatureLimits = { minC: number; maxC: number };

const INPUT_RANGE: TemperatureLimits = { minC: -100, maxC: 200 };

export const TEMPERATURE_PRESETS = {
  fridge: { minC: 0, maxC: 5 },
  freezer: { minC: -25, maxC: -18 },
} satisfies Record<string, TemperatureLimits>;

const LEADING_MINUS_PATTERN = /^\s*[-−–][-−–\s]*/;
const TEMPERATURE_PATTERN = /^([−+]?)(\d+[.,]?\d{0,2}|[.,]\d{1,2})\s*(?:°\s*C?)?$/i;

/** Replaces leading hyphens and dashes with one minus sign, so typing one after the toggle is harmless. */
export function normalizeSign(text: string): string {
  return text.replace(LEADING_MINUS_PATTERN, MINUS_SIGN);
}

export function toggleSign(text: string): string {
  const normalized = normalizeSign(text);
  return normalized.startsWith(MINUS_SIGN) ? normalized.slice(1) : MINUS_SIGN + normalized;
}

/** Returns the value in °C, or null if `text` is not a number within the input range. */
export function parseTemperature(text: string): number | null {
  const [, sign, digits] = TEMPERATURE_PATTERN.exec(normalizeSign(text).trim()) ?? [];
  if (digits === undefined) return null;
  const magnitude = Number(digits.replace(",", "."));
  // Subtraction, unlike negation, turns "−0" into 0.
  const valueC = sign === MINUS_SIGN ? 0 - magnitude : magnitude;
  return isWithinLimits(valueC, INPUT_RANGE) ? valueC : null;
}

/** The limits themselves pass. */
export function isWithinLimits(valueC: number, { minC, maxC }: TemperatureLimits): boolean {
  return valueC >= minC && valueC <= maxC;
}

/** Shows every decimal that was entered, so 5.04 never reads as a failed "5.0". */
export function formatTemperature(valueC: number, language: string): string {
  return formatNumber(valueC, language, Number.isInteger(valueC) ? 1 : undefined);
}

export function formatCelsius(valueC: number, language: string): string {
  return `${formatTemperature(valueC, language)}\u00A0°C`;
}

/** Returns "0 to 5 °C". */
export function formatLimits({ minC, maxC }: TemperatureLimits, language: string): string {
  return i18n.t("foodSafety.limits", {
    lng: language,
    min: formatNumber(minC, language),
    max: formatNumber(maxC, language),
  });
}

/** Validates the text of a `TemperatureField` and outputs the value in °C. */
export const temperatureSchema = z.string().transform((text, context) => {
  const valueC = parseTemperature(text);
  if (valueC !== null) return valueC;
  const message = i18n.t("common.validation.range", {
    min: formatNumber(INPUT_RANGE.minC, i18n.language),
    max: formatNumber(INPUT_RANGE.maxC, i18n.language),
  });
  context.addIssue({ code: "custom", message });
  return z.NEVER;
});
