import { randomUUID } from "expo-crypto";

import type { LocalFile } from "@/lib/adapters/types";

import type { FileContent } from "./state";
import { createMemoryStorage, type KeyValueStorage } from "./storage";

export type FakeFileSystem = ReturnType<typeof createFakeFileSystem>;

/** Keeps files as base64. Only the document directory is in `storage` and survives a reload. */
export function createFakeFileSystem(storage: KeyValueStorage) {
  const directories = { document: storage, cache: createMemoryStorage() };

  function findBase64(file: LocalFile): string | null {
    return directories[file.directory].getItem(file.path);
  }

  return {
    findBase64,

    write(directory: LocalFile["directory"], { name, mimeType, base64 }: FileContent): LocalFile {
      const path = `${randomUUID()}/${name}`;
      directories[directory].setItem(path, base64);
      return { directory, path, mimeType };
    },

    read(file: LocalFile): FileContent {
      const base64 = findBase64(file);
      if (base64 === null) throw new Error(`File ${file.path} does not exist`);
      return { name: file.path.slice(file.path.indexOf("/") + 1), mimeType: file.mimeType, base64 };
    },

    delete: (file: LocalFile) => directories[file.directory].removeItem(file.path),
  };
}
