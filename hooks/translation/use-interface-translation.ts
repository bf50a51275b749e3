import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { useApi } from "@/hooks/session/use-session";
import type { ApiClient } from "@/lib/api/client";
import { i18n, isLanguage } from "@/lib/i18n";
import { DAY_MS } from "@/lib/time-zone";
import {
  buildTranslatedCatalog,
  type InterfaceTranslations,
  listInterfaceTexts,
} from "@/lib/translation/interface-catalog";

/** Few enough that an engine on a CPU answers within the request timeout. */
const TEXTS_PER_REQUEST = 50;

async function fetchTranslations(api: ApiClient, language: string, signal: AbortSignal) {
  const allTexts = listInterfaceTexts();
  const translations: InterfaceTranslations = {};
  for (let start = 0; start < allTexts.length; start += TEXTS_PER_REQUEST) {
    const texts = allTexts.slice(start, start + TEXTS_PER_REQUEST);
    const response = await api.post("/translations/interface", {
      body: { language, texts },
      signal,
    });
    texts.forEach((text, index) => {
      const translation = response.texts[index];
      if (translation) translations[text] = translation;
    });
  }
  return translations;
}

/** Idle for a built-in `language`. */
export function useInterfaceTranslationQuery(language: string) {
  const api = useApi();
  return useQuery({
    queryKey: ["interface-translation", language],
    queryFn: ({ signal }) => fetchTranslations(api, language, signal),
    enabled: !isLanguage(language),
    // An app update can add texts.
    staleTime: DAY_MS,
    meta: { persistence: "essential" },
  });
}

/** Loads the catalog of a `language` that the app does not ship. Until then, texts are English. */
export function useInterfaceTranslation(language: string) {
  const translations = useInterfaceTranslationQuery(language).data;
  useEffect(() => {
    if (!translations) return;
    i18n.addResourceBundle(
      language,
      "translation",
      buildTranslatedCatalog(translations),
      true,
      true,
    );
    // Mounted components render again on a language change, not on a new catalog.
    void i18n.changeLanguage(language);
  }, [language, translations]);
}
