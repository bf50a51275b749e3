import { namespaces as englishNamespaces } from "./en";
import { namespaces as lithuanianNamespaces } from "./lt";
import type { Catalog, Namespace } from "./types";

/** Puts each namespace's texts under its name, and all error texts under `errors`. */
function buildCatalog<Namespaces extends Record<string, Namespace>>(namespaces: Namespaces) {
  const entries = Object.entries(namespaces);
  return {
    ...Object.fromEntries(entries.map(([name, { texts }]) => [name, texts])),
    errors: Object.fromEntries(entries.flatMap(([, { errors }]) => Object.entries(errors))),
  } as Catalog<Namespaces>;
}

export const catalogs = {
  en: buildCatalog(englishNamespaces),
  lt: buildCatalog(lithuanianNamespaces),
};
