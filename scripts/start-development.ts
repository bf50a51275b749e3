/** Starts the API, Metro and the browser preview. When one of them exits, the others stop. */
import concurrently from "concurrently";
import { existsSync } from "node:fs";
import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";

const PYTHON_PATH = "server/.venv/bin/python";
const API_PORT = 8000;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

const { values: options } = parseArgs({ options: { lan: { type: "boolean" } } });

if (!existsSync(PYTHON_PATH)) {
  console.error(`${PYTHON_PATH} does not exist. Install the server's packages as in README.md.`);
  process.exit(1);
}

const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find((address) => address?.family === "IPv4" && !address.internal)?.address;
// Anyone who can reach the development API can use its test logins, so the LAN is opt-in.
const host = (options.lan && lanAddress) || "localhost";
const expoHostOption = options.lan ? "--lan" : "--localhost";

console.log(`
  Browser preview  http://localhost:${PREVIEW_PORT}
  API              http://${host}:${API_PORT}
  Metro            http://${host}:${METRO_PORT}${options.lan ? "" : "  (for a phone on your Wi-Fi: npm run dev -- --lan)"}
`);

const { result } = concurrently(
  [
    {
      name: "api",
      cwd: "server",
      command: `.venv/bin/python -u -m dev --host ${options.lan ? "0.0.0.0" : "127.0.0.1"} --port ${API_PORT}`,
    },
    { name: "metro", command: `expo start ${expoHostOption} --port ${METRO_PORT}` },
    {
      name: "preview",
      command: `expo start dev/preview --web --localhost --port ${PREVIEW_PORT}`,
      env: { BROWSER: "none" },
    },
  ],
  { killOthersOn: ["failure", "success"], prefixColors: "auto" },
);

result.catch(() => (process.exitCode = 1));
