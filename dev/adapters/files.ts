import type { FilesAdapter } from "@/lib/adapters/types";

import { decodeBase64, encodeBase64 } from "./base64";
import type { FakeFileSystem } from "./file-system";
import type { DeviceStore, FileContent } from "./state";

const BOUNDARY = "crewmark-fake-upload-boundary";

export function createFakeFiles(store: DeviceStore, fileSystem: FakeFileSystem): FilesAdapter {
  return {
    getUri: (file) => `data:${file.mimeType};base64,${fileSystem.findBase64(file) ?? ""}`,
    exists: (file) => fileSystem.findBase64(file) !== null,
    delete: async (file) => fileSystem.delete(file),

    async upload({ url, headers, file, fields, onProgress, signal }) {
      const body = encodeMultipart(fields, fileSystem.read(file));
      onProgress?.(0.4);
      const response = await fetch(url, {
        method: "POST",
        headers: { ...headers, "Content-Type": `multipart/form-data; boundary=${BOUNDARY}` },
        body,
        signal,
      });
      onProgress?.(1);
      return { status: response.status, body: await response.text() };
    },

    async download({ url, headers, fileName, mimeType, onProgress, signal }) {
      const response = await fetch(url, { headers, signal });
      if (!response.ok) return { ok: false, status: response.status, body: await response.text() };
      const base64 = encodeBase64(new Uint8Array(await response.arrayBuffer()));
      onProgress?.(1);
      return { ok: true, file: fileSystem.write("cache", { name: fileName, mimeType, base64 }) };
    },

    async share(file) {
      store.setState(({ sharedFiles }) => ({
        sharedFiles: [...sharedFiles, fileSystem.read(file)],
      }));
    },
  };
}

/** The browser and expo/fetch accept different FormData parts, but both send plain bytes. */
function encodeMultipart(
  fields: Record<string, string>,
  file: FileContent,
): Uint8Array<ArrayBuffer> {
  const partStart = `--${BOUNDARY}\r\nContent-Disposition: form-data;`;
  const fieldParts = Object.entries(fields).map(
    ([name, value]) => `${partStart} name="${name}"\r\n\r\n${value}\r\n`,
  );
  const fileHeader = `${partStart} name="file"; filename="${file.name}"\r\nContent-Type: ${file.mimeType}\r\n\r\n`;
  const encoder = new TextEncoder();
  return new Uint8Array([
    ...encoder.encode(fieldParts.join("") + fileHeader),
    ...decodeBase64(file.base64),
    ...encoder.encode(`\r\n--${BOUNDARY}--\r\n`),
  ]);
}
