import type { Schemas } from "@/lib/api/types";
import { foldText, matchesQuery } from "@/lib/text";

export type Procedure = Schemas["ProcedureResponse"];
export type ProcedureSummary = Schemas["ProcedureSummary"];
/** The original, or a version in another language. */
export type ProcedureText = Omit<Schemas["ProcedureVersionResponse"], "outOfDate">;

export type ProcedureEntry = ProcedureSummary & { displayTitle: string };

/** A language in which staff cannot read the current procedure yet. */
export type PendingLanguage = { code: string; name: string; state: "missing" | "outOfDate" };

/** Returns the current version in `language`, or else the original. */
export function selectText(procedure: Procedure, language: string): ProcedureText {
  return findCurrentVersion(procedure.versions, language) ?? procedure;
}

function findCurrentVersion<Version extends Schemas["ProcedureVersionSummary"]>(
  versions: Version[],
  language: string,
): Version | undefined {
  return versions.find((version) => version.language === language && !version.outOfDate);
}

export function listPendingLanguages(procedure: Procedure): PendingLanguage[] {
  return [
    ...procedure.versions
      .filter((version) => version.outOfDate)
      .map(({ language: code, languageName: name }) => ({
        code,
        name,
        state: "outOfDate" as const,
      })),
    ...procedure.missingLanguages.map((language) => ({ ...language, state: "missing" as const })),
  ];
}

/** Titles the procedures in `language` where they can be, and sorts them by that title. */
export function listEntries(procedures: ProcedureSummary[], language: string): ProcedureEntry[] {
  return procedures
    .map((procedure) => {
      const displayTitle = (findCurrentVersion(procedure.versions, language) ?? procedure).title;
      return { entry: { ...procedure, displayTitle }, sortKey: foldText(displayTitle) };
    })
    .sort(
      (first, second) =>
        Number(first.sortKey > second.sortKey) - Number(first.sortKey < second.sortKey),
    )
    .map(({ entry }) => entry);
}

/** Returns the entries whose title matches, then those of `textMatchIds`. */
export function filterEntries(
  entries: ProcedureEntry[],
  search: string,
  textMatchIds: string[],
): ProcedureEntry[] {
  const titleMatches = entries.filter(({ title, displayTitle }) =>
    matchesQuery(`${title} ${displayTitle}`, search),
  );
  return [...new Set([...titleMatches, ...entries.filter(({ id }) => textMatchIds.includes(id))])];
}
