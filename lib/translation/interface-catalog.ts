/** Builds a catalog for another language from machine translations of the English one. */
import { catalogs } from "@/lib/i18n/catalogs";

type CatalogNode = { [key: string]: string | CatalogNode };

/** A translation for each English text that has one. */
export type InterfaceTranslations = Record<string, string>;

// English has only "one" and "other". A missing form would fall back to English.
const FORMS_FILLED_FROM_OTHER = ["zero", "two", "few", "many"];

export function listInterfaceTexts(node: CatalogNode = catalogs.en): string[] {
  const texts = Object.values(node).flatMap((value) =>
    typeof value === "string" ? [value] : listInterfaceTexts(value),
  );
  return [...new Set(texts)];
}

export function buildTranslatedCatalog(
  translations: InterfaceTranslations,
  node: CatalogNode = catalogs.en,
): CatalogNode {
  const catalog: CatalogNode = {};
  for (const [key, value] of Object.entries(node)) {
    if (typeof value !== "string") {
      catalog[key] = buildTranslatedCatalog(translations, value);
      continue;
    }
    const text = translations[value] ?? value;
    catalog[key] = text;
    if (key.endsWith("_other")) {
      for (const form of FORMS_FILLED_FROM_OTHER) catalog[key.replace(/other$/, form)] ??= text;
    }
  }
  return catalog;
}
