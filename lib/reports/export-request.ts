import type { Schemas } from "@/lib/api/types";
import { i18n } from "@/lib/i18n";
import { foldText } from "@/lib/text";

import type { DayRange } from "./range";

export const REPORT_KINDS = ["hours", "tasks", "compliance"] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];
export type ExportFormat = keyof typeof MIME_TYPES;
export type ReportMember = Pick<Schemas["HoursReportMember"], "membershipId" | "displayName">;

export type ReportFilter = DayRange & {
  locationId: string;
  allLocations: boolean;
  /** The location's name, or the business's with `allLocations`. */
  scopeName: string;
  member?: ReportMember;
};

const MIME_TYPES = { pdf: "application/pdf", csv: "text/csv" };

/** Keeps a file name under the file systems' limit of 255 bytes. */
const MAX_NAME_PART_LENGTH = 60;

export function getReportQuery({ locationId, from, to, allLocations, member }: ReportFilter) {
  return {
    locationId,
    from,
    to,
    allLocations,
    ...(member && { membershipId: member.membershipId }),
  };
}

function toFileNamePart(name: string): string {
  const words = foldText(name).match(/[a-z0-9]+/g) ?? [];
  return words.join("-").slice(0, MAX_NAME_PART_LENGTH);
}

export function buildExportRequest(kind: ReportKind, format: ExportFormat, filter: ReportFilter) {
  const names = [
    i18n.t(`reports.${kind}.title`),
    filter.scopeName,
    filter.member?.displayName ?? "",
  ];
  const stem = [...names.map(toFileNamePart), filter.from, filter.to].filter(Boolean).join("_");
  const parameters = Object.entries({ ...getReportQuery(filter), format });
  const query = new URLSearchParams(parameters.map(([key, value]) => [key, String(value)]));
  return {
    path: `/reports/${kind}?${query}`,
    fileName: `${stem}.${format}`,
    mimeType: MIME_TYPES[format],
  };
}
