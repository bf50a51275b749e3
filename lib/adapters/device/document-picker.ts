import { getDocumentAsync } from "expo-document-picker";

import type { DocumentPickerAdapter } from "../types";
import { importFile, resolveFile } from "./local-files";

export const documentPicker: DocumentPickerAdapter = {
  async pickDocument(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    if (!assets?.[0]) return null;
    const { uri, name, mimeType = "application/octet-stream" } = assets[0];
    const file = await importFile(uri, { directory: "cache", name, mimeType });
    return { ...file, name, sizeBytes: resolveFile(file).size };
  },
};
