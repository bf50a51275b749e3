export const MINUS_SIGN = "−";
const NO_BREAK_SPACE = "\u00A0";

/**
 * Formats with a true minus sign, and a decimal comma in Lithuanian. Without `fractionDigits`,
 * it keeps up to two decimals and drops trailing zeros.
 */
export function formatNumber(value: number, language: string, fractionDigits?: number): string {
  const roundedText = Math.abs(value).toFixed(fractionDigits ?? 2);
  const digits = fractionDigits === undefined ? String(Number(roundedText)) : roundedText;
  const sign = value < 0 && Number(digits) !== 0 ? MINUS_SIGN : "";
  return sign + (language === "lt" ? digits.replace(".", ",") : digits);
}

/** "60 m", "1.2 km" or "25 km". */
export function formatDistance(meters: number, language: string): string {
  if (Math.round(meters) < 1000) return `${Math.round(meters)}${NO_BREAK_SPACE}m`;
  const kilometers = meters < 10_000 ? Math.round(meters / 100) / 10 : Math.round(meters / 1000);
  return `${formatNumber(kilometers, language)}${NO_BREAK_SPACE}km`;
}
