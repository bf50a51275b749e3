import { existsSync } from "node:fs";
import path from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Playwright launch options for the Chromium on PATH, which can reach only this machine. */
export function getChromiumLaunchOptions() {
  const searchPath: string = process.env.PATH ?? "";
  const executablePath = searchPath
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find(existsSync);
  if (!executablePath) throw new Error(`PATH contains none of: ${EXECUTABLE_NAMES.join(", ")}`);
  return {
    executablePath,
    args: [
      "--disable-background-networking",
      "--disable-quic",
      "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
    ],
  };
}
