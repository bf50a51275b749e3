import type { PickedDocument } from "@/lib/adapters/types";
import { ApiError } from "@/lib/api/errors";
import { MINUTE_MS } from "@/lib/time-zone";

export const MAX_RECORDING_MS = 5 * MINUTE_MS;

const MAX_DOCUMENT_MEGABYTES = 20;
const DOCUMENT_SUFFIX = /\.(docx|pdf|txt|md|markdown)$/i;

export const DOCUMENT_MIME_TYPES = [
  "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
  "application/pdf",
  "text/*",
  // Android gives a Markdown file this type when it does not know the suffix.
  "application/octet-stream",
];

/** Throws the server's refusal for a file that is not worth uploading. */
export function requireImportableDocument({ name, sizeBytes }: PickedDocument): void {
  if (!DOCUMENT_SUFFIX.test(name)) throw new ApiError(422, "document_unsupported");
  if (sizeBytes > MAX_DOCUMENT_MEGABYTES * 1024 * 1024) {
    throw new ApiError(413, "file_too_large", { maxMegabytes: MAX_DOCUMENT_MEGABYTES });
  }
}

/** "1:05", rounded down to the second. */
export function formatAudioTime(milliseconds: number): string {
  const seconds = Math.floor(milliseconds / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}
