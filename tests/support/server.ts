/** Runs the development server on a free port for Jest and Playwright. */
import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { createServer, type AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { setTimeout as delay } from "node:timers/promises";

import { createApi, type Api } from "./server-api";

const SERVER_DIRECTORY = path.join(__dirname, "../../server");
const START_TIMEOUT_MS = 100_000;
const HEALTH_POLL_INTERVAL_MS = 100;

/** Monday 08:52 in Vilnius. */
const DEMO_NOW = "2027-01-11T06:52:00Z";

type ServerOptions = {
  /** Whether to seed the demo business. The default is true. */
  demo?: boolean;
  /** The instant at which the server's clock starts. The default is `DEMO_NOW`. */
  now?: string;
};

export type TestServer = Awaited<ReturnType<typeof startServer>>;

export async function startServer({ demo = true, now = DEMO_NOW }: ServerOptions = {}) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const dataDirectory = await mkdtemp(path.join(tmpdir(), "crewmark-"));
  const options = ["--port", String(port), "--data-directory", dataDirectory, "--now", now];
  const child = spawn(
    path.join(SERVER_DIRECTORY, ".venv/bin/python"),
    ["-m", "dev", "--host", "127.0.0.1", ...options, ...(demo ? [] : ["--no-demo"])],
    { cwd: SERVER_DIRECTORY },
  );
  let output = "";
  child.stdout.on("data", (chunk) => (output += chunk));
  child.stderr.on("data", (chunk) => (output += chunk));
  await once(child, "spawn");
  const exit = once(child, "exit");
  const api = createApi(url);

  const getMail = (to: string) => api.get(`/dev/mail?to=${encodeURIComponent(to)}`);

  async function stop() {
    child.kill();
    await exit;
    await rm(dataDirectory, { recursive: true, force: true });
  }

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isHealthy(api))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      await stop();
      throw new Error(`The development server did not start on ${url}:\n${output}`);
    }
    await delay(HEALTH_POLL_INTERVAL_MS);
  }

  return {
    url,
    /** Calls without a session. */
    api,
    stop,
    getOutput: () => output,
    /** Signs in any address, creating its user if needed, and returns that user's client. */
    async signIn(email: string, name?: string) {
      const { token } = await api.post<{ token: string }>("/dev/sign-in", { email, name });
      return { token, ...createApi(url, token) };
    },
    getMail,
    async getSignInCode(email: string): Promise<string> {
      return (await getMail(email)).at(-1).text.match(/\b\d{6}\b/)[0];
    },
    getPushes: () => api.get("/dev/pushes"),
    setClock: (instant: string) => api.put("/dev/clock", { now: instant }),
    /** The clock runs. Call this just before a step whose result shows the current minute. */
    rewindClock: () => api.put("/dev/clock", { now }),
    runJobs: () => api.post("/dev/run-jobs"),
    /** Restores the seeded data and the clock. */
    reset: () => api.post("/dev/reset"),
  };
}

function isHealthy(api: Api): Promise<boolean> {
  return api.get("/health").then(
    () => true,
    () => false,
  );
}

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, "127.0.0.1");
  await once(listener, "listening");
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), "close");
  return port;
}
