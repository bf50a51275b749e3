import { File, Paths } from "expo-file-system";

/** Writes into expo-file-system's in-memory mock, as a picker or recorder would, and returns the URI. */
export function createTemporaryFile(content: string): string {
  const file = new File(Paths.cache, "temporary.bin");
  file.create({ overwrite: true });
  file.write(content);
  return file.uri;
}
