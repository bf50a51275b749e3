import type { DocumentPickerAdapter } from "@/lib/adapters/types";

import { createTextFile, decodeBase64 } from "./base64";
import type { FakeFileSystem } from "./file-system";
import type { DeviceStore } from "./state";

const SAMPLE_TEXT = `# Descaling the kettle

1. Unplug the kettle and let it cool.
2. Fill it halfway with water and add one sachet of descaler.
3. Leave it for 20 minutes.
4. Rinse three times, then boil once and pour the water away.
`;

export function createFakeDocumentPicker(
  store: DeviceStore,
  fileSystem: FakeFileSystem,
): DocumentPickerAdapter {
  return {
    async pickDocument() {
      const {
        nextDocument = createTextFile("Descaling the kettle.md", SAMPLE_TEXT, "text/markdown"),
      } = store.getState();
      store.setState({ nextDocument: undefined });
      if (!nextDocument) return null;
      return {
        ...fileSystem.write("cache", nextDocument),
        name: nextDocument.name,
        sizeBytes: decodeBase64(nextDocument.base64).length,
      };
    },
  };
}
