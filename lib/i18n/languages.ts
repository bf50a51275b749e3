/** The languages whose catalogs ship with the app. */
export const LANGUAGES = ["en", "lt"] as const;

export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = "en";

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: "English", lt: "Lietuvių" };

export function isLanguage(code: unknown): code is Language {
  return LANGUAGES.some((language) => language === code);
}
