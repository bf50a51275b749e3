import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";

import { BUILD_DIRECTORY } from "./build-preview";

/** An empty page on the preview's origin, for writing its storage before the app starts. */
export const BLANK_PAGE_PATH = "/blank.html";

const CONTENT_TYPES: Record<string, string> = {
  ".html": "text/html",
  ".css": "text/css",
  ".js": "text/javascript",
};

/** Serves the exported preview on a free loopback port. */
export async function startPreviewServer() {
  const server = createServer(async (request, response) => {
    const { pathname } = new URL(request.url ?? "/", "http://127.0.0.1");
    const filePath = path.join(BUILD_DIRECTORY, pathname === "/" ? "index.html" : pathname);
    const content = pathname === BLANK_PAGE_PATH ? "" : await readFile(filePath).catch(() => null);
    response.writeHead(content === null ? 404 : 200, {
      "Content-Type": CONTENT_TYPES[path.extname(filePath)] ?? "application/octet-stream",
    });
    response.end(content);
  }).listen(0, "127.0.0.1");
  await once(server, "listening");

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
