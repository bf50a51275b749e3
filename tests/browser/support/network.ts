import type { Page, Request, Route } from "@playwright/test";

/** A string matches the start of the path; a RegExp is tested on the path and query. */
type PathPattern = string | RegExp;
type FailureOptions = { method?: string; status?: number; code?: string; details?: object };

export type Network = ReturnType<typeof createNetwork>;

/** Tracks the app's API requests, and makes chosen ones fail or hang. */
export function createNetwork(page: Page, apiUrl: string) {
  const pendingRequests = new Set<Request>();
  const heldRoutes: Route[] = [];

  page.on("request", (request) => {
    if (request.isNavigationRequest()) pendingRequests.clear();
    if (request.url().startsWith(apiUrl)) pendingRequests.add(request);
  });
  page.on("requestfinished", (request) => pendingRequests.delete(request));
  page.on("requestfailed", (request) => pendingRequests.delete(request));

  async function intercept(
    pattern: PathPattern,
    method: string | undefined,
    handle: (route: Route) => unknown,
  ) {
    const isMatch = ({ origin, pathname, search }: URL) =>
      origin === apiUrl &&
      (typeof pattern === "string"
        ? pathname.startsWith(pattern)
        : pattern.test(pathname + search));
    await page.route(isMatch, (route) =>
      method && route.request().method() !== method ? route.fallback() : handle(route),
    );
  }

  return {
    isIdle: () => pendingRequests.size === 0,

    fail: (
      pattern: PathPattern,
      { method, status = 500, code = "server_error", details = {} }: FailureOptions = {},
    ) =>
      intercept(pattern, method, (route) =>
        route.fulfill({ status, json: { code, message: "Simulated failure", details } }),
      ),

    /** Answers with `json`, for a state that the demo data cannot reach. */
    respond: (pattern: PathPattern, json: unknown, { method }: { method?: string } = {}) =>
      intercept(pattern, method, async (route) =>
        // The app needs the real response's server time header.
        route.fulfill({ response: await route.fetch(), status: 200, json }),
      ),

    hang: (pattern: PathPattern, { method }: { method?: string } = {}) =>
      intercept(pattern, method, (route) => {
        pendingRequests.delete(route.request());
        heldRoutes.push(route);
      }),

    /** Ends every simulation and lets the held requests through. */
    async restore() {
      await Promise.allSettled(heldRoutes.splice(0).map((route) => route.continue()));
      await page.unrouteAll({ behavior: "ignoreErrors" });
    },
  };
}
