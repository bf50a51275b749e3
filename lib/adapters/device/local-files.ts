import { randomUUID } from "expo-crypto";
import { File, Paths } from "expo-file-system";

import type { LocalFile } from "../types";

type FileDescription = { directory: LocalFile["directory"]; name: string; mimeType: string };

/** Characters that are unsafe in a path, a file URI or a multipart header. */
const UNSAFE_NAME_CHARACTERS = /[\x00-\x1f/\\:*?"<>|#%[\]{}^`]|^\.+/g;

export function resolveFile({ directory, path }: LocalFile): File {
  return new File(Paths[directory], path);
}

/** Each file gets its own directory, so it keeps `name`, which uploads and share sheets show. */
export function allocateFile({ directory, name, mimeType }: FileDescription): LocalFile {
  const path = `${randomUUID()}/${name.replace(UNSAFE_NAME_CHARACTERS, "_")}`;
  const file = { directory, path, mimeType };
  resolveFile(file).parentDirectory.create();
  return file;
}

/** Moves a library's temporary file into the app's storage. */
export async function importFile(
  sourceUri: string,
  description: FileDescription,
): Promise<LocalFile> {
  const file = allocateFile(description);
  await new File(sourceUri).move(resolveFile(file));
  return file;
}

export function deleteFile(file: LocalFile): void {
  const { parentDirectory } = resolveFile(file);
  if (parentDirectory.exists) parentDirectory.delete();
}

/** Deletes a library's temporary file. A URI outside the cache directory may be the user's own. */
export function deleteTemporaryFile(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  try {
    new File(uri).delete();
  } catch (error) {
    // The system purges the cache directory when storage is low.
    console.warn(error);
  }
}
