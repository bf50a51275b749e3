import { skipToken, useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { useMembership } from "@/hooks/session/use-membership";
import { useProfile } from "@/hooks/session/use-profile";
import { useApi } from "@/hooks/session/use-session";
import type { Schemas } from "@/lib/api/types";
import type { NamedLanguage } from "@/lib/i18n/languages";

import { useTranslationLanguages } from "./use-translation-languages";

type TranslatableRecord = {
  kind: Schemas["TranslatableKind"];
  id: string;
  /** The original text, or anything else that changes with it. */
  content: string;
  /** The original's language, if it is known. */
  language?: string;
};

export type RecordTranslation = {
  /** Empty when the server has no engine. */
  languages: NamedLanguage[];
  status: "original" | "loading" | "translated" | "failed";
  /** Set while `status` is "translated". */
  result?: Schemas["RecordTranslationResponse"];
  translate(language: string): void;
  retry(): void;
  showOriginal(): void;
};

/** The state of one record's "Translate" action. Render it with `TranslateAction`. */
export function useRecordTranslation(record: TranslatableRecord): RecordTranslation {
  const api = useApi();
  const { locale } = useProfile();
  const { locationId, location } = useMembership();
  const { isAvailable, languages } = useTranslationLanguages();
  // A list reuses its rows, so a choice names the record that it was made for.
  const [choice, setChoice] = useState<{ recordId: string; language: string }>();
  const { kind, id: recordId, content } = record;
  const language = choice?.recordId === recordId ? choice.language : undefined;

  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ["record-translation", locationId, kind, recordId, language, content],
    queryFn: language
      ? () => api.post("/translations", { body: { kind, recordId, language } })
      : skipToken,
    // Offline it must fail and offer Retry, not wait.
    networkMode: "always",
    staleTime: Infinity,
    gcTime: 0,
    meta: { persistence: "never" },
  });

  function getStatus(): RecordTranslation["status"] {
    if (!language) return "original";
    if (data) return "translated";
    return isError && !isFetching ? "failed" : "loading";
  }

  const offeredCodes = isAvailable ? [locale, ...location.translateTo] : [];
  return {
    languages: languages.filter(
      ({ code }) => offeredCodes.includes(code) && code !== record.language,
    ),
    status: getStatus(),
    result: data,
    translate: (code) => setChoice({ recordId, language: code }),
    retry: () => void refetch(),
    showOriginal: () => setChoice(undefined),
  };
}
