import { execFileSync } from "node:child_process";
import { existsSync, readdirSync, statSync, utimesSync } from "node:fs";
import path from "node:path";

const ROOT_DIRECTORY = path.join(__dirname, "../../..");
const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, "dev/preview");
const SOURCE_DIRECTORIES = ["app", "assets", "components", "dev", "hooks", "lib"];

export const BUILD_DIRECTORY = path.join(PREVIEW_DIRECTORY, "dist");

/** Exports the preview, unless it is newer than every source file or SKIP_PREVIEW_BUILD is set. */
export default function buildPreview() {
  const indexPath = path.join(BUILD_DIRECTORY, "index.html");
  if (process.env.SKIP_PREVIEW_BUILD) return;
  if (existsSync(indexPath) && statSync(indexPath).mtimeMs > getLatestSourceChangeMs()) return;

  const startedAt = new Date();
  execFileSync(
    "npx",
    ["expo", "export", "--platform", "web", "--no-minify", "--max-workers", "2"],
    {
      cwd: PREVIEW_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
      stdio: ["ignore", "ignore", "inherit"],
    },
  );
  // A file saved during the export must cause another one.
  utimesSync(indexPath, startedAt, startedAt);
}

function getLatestSourceChangeMs(): number {
  const sourcePaths = SOURCE_DIRECTORIES.map((name) => path.join(ROOT_DIRECTORY, name))
    .filter(existsSync)
    .flatMap((directory) => readdirSync(directory, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .filter((filePath) => !filePath.startsWith(BUILD_DIRECTORY) && !filePath.includes("/.expo/"));
  const inputPaths = [path.join(ROOT_DIRECTORY, "package-lock.json"), ...sourcePaths];
  return Math.max(...inputPaths.map((filePath) => statSync(filePath).mtimeMs));
}
