import { UploadType, type File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { FilesAdapter, TransferOptions } from "../types";
import { allocateFile, deleteFile, resolveFile } from "./local-files";

export const files: FilesAdapter = {
  getUri: (file) => resolveFile(file).uri,
  exists: (file) => resolveFile(file).exists,
  delete: async (file) => deleteFile(file),
  share: (file) => shareAsync(resolveFile(file).uri, { mimeType: file.mimeType }),

  async upload({ url, headers, file, fields, onProgress, signal }) {
    const { status, body } = await resolveFile(file).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
      mimeType: file.mimeType,
      parameters: fields,
      headers,
      signal,
      // A background session waits for connectivity instead of failing, which would stall retries.
      sessionType: "foreground",
      onProgress: ({ bytesSent, totalBytes }) => reportProgress(onProgress, bytesSent, totalBytes),
    });
    return { status, body };
  },

  // File.downloadFileAsync discards an error response's body, which holds the error code.
  async download({ url, headers, fileName, mimeType, onProgress, signal }) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) return { ok: false, status: response.status, body: await response.text() };
    const file = allocateFile({ directory: "cache", name: fileName, mimeType });
    try {
      await writeResponse(response, resolveFile(file), onProgress);
    } catch (error) {
      deleteFile(file);
      throw error;
    }
    return { ok: true, file };
  },
};

async function writeResponse(
  response: Response,
  destination: File,
  onProgress: TransferOptions["onProgress"],
) {
  const totalBytes = Number(response.headers.get("Content-Length"));
  const reader = response.body?.getReader();
  let writtenBytes = 0;
  destination.create();
  while (reader) {
    const { done, value } = await reader.read();
    if (done) return;
    destination.write(value, { append: true });
    writtenBytes += value.length;
    reportProgress(onProgress, writtenBytes, totalBytes);
  }
}

function reportProgress(
  onProgress: TransferOptions["onProgress"],
  byteCount: number,
  totalBytes: number,
) {
  if (totalBytes > 0) onProgress?.(Math.min(byteCount / totalBytes, 1));
}
