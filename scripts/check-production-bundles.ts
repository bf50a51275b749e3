/** Exports the iOS and Android bundles and fails if either contains development or test code. */
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = "dist";
const PLATFORMS = ["ios", "android"];
const ENTRY_POINT = "/index.tsx";
const FORBIDDEN_SOURCE = /^\/(dev|tests|server)\//;

/** Returns the bundle's modules as paths from the project root, with a leading slash. */
function listBundledSources(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith(".map"))
    .map(
      (name) =>
        JSON.parse(readFileSync(path.join(directory, name), "utf8")) as { sources: string[] },
    )
    .flatMap(({ sources }) => sources);
}

execFileSync(
  "expo",
  [
    "export",
    ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
    ...["--output-dir", OUTPUT_DIRECTORY, "--source-maps"],
    // The Hermes compiler has no build for Linux on Arm.
    ...(process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : []),
  ],
  { stdio: "inherit" },
);

for (const platform of PLATFORMS) {
  const sources = listBundledSources(platform);
  if (!sources.includes(ENTRY_POINT)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_POINT}`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains:\n${forbiddenSources.join("\n")}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, tests/ or server/`);
}
