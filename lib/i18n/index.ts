// Hermes has no Intl.PluralRules; without it Lithuanian counts take the wrong form.
import "intl-pluralrules";

import { createInstance, type ParseKeys } from "i18next";
import { initReactI18next } from "react-i18next";

import { catalogs } from "./catalogs";
import { DEFAULT_LANGUAGE } from "./languages";

export {
  DEFAULT_LANGUAGE,
  isLanguage,
  LANGUAGE_NAMES,
  LANGUAGES,
  type Language,
} from "./languages";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof catalogs.en };
  }
}

export type TranslationKey = ParseKeys;

/** `supportedLngs` is unset, so `addResourceBundle` can add a language at run time. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: catalogs.en }, lt: { translation: catalogs.lt } },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  // React Native never parses text as HTML.
  interpolation: { escapeValue: false },
});

/** Returns the text for an error `code` in the current language, or a general one if it has none. */
export function getErrorText(code: string, params: Record<string, unknown> = {}): string {
  return i18n.t(`errors.${code}`, {
    defaultValue: i18n.t("common.unknownError"),
    count: typeof params.count === "number" ? params.count : undefined,
    // Under `replace`, a server's detail cannot be taken for an i18next option.
    replace: params,
  });
}

/** Returns the text for anything thrown, using the `code` and `details` of an API error. */
export function describeError(error: unknown): string {
  const { code, details } = (error ?? {}) as {
    code?: unknown;
    details?: Record<string, unknown> | null;
  };
  return typeof code === "string"
    ? getErrorText(code, details ?? {})
    : i18n.t("common.unknownError");
}
