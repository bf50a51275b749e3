/** The languages whose catalogs ship with the app. */
export const LANGUAGES = ["en", "lt"] as const;

export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = "en";

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: "English", lt: "Lietuvių" };

export function isLanguage(code: unknown): code is Language {
  return LANGUAGES.some((language) => language === code);
}

export type NamedLanguage = { code: string; name: string };

export const BUILT_IN_LANGUAGES: NamedLanguage[] = LANGUAGES.map((code) => ({
  code,
  name: LANGUAGE_NAMES[code],
}));

/** Falls back to `code` for a language that `languages` lacks. */
export function findLanguageName(languages: readonly NamedLanguage[], code: string): string {
  return languages.find((language) => language.code === code)?.name ?? code;
}
