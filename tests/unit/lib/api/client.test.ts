import { onlineManager } from "@tanstack/react-query";

import type { FilesAdapter, LocalFile } from "@/lib/adapters/types";
import { createApiClient, RETRY_DELAYS_MS } from "@/lib/api/client";
import { getServerNow, serverTimeOffset } from "@/lib/server-time";

const SERVER_TIME = "2031-05-06T07:08:09.000Z";
const PHOTO: LocalFile = { directory: "document", path: "photo.jpg", mimeType: "image/jpeg" };

const fetchMock = jest.fn<Promise<Response>, [Request]>();
const onUnauthorized = jest.fn();

function createApi(files: Partial<FilesAdapter> = {}) {
  return createApiClient({
    apiUrl: "http://127.0.0.1",
    files: { exists: () => true, ...files } as FilesAdapter,
    getToken: () => "token-1",
    onUnauthorized,
    retryDelaysMs: RETRY_DELAYS_MS,
  });
}

function createResponse(status: number, body: unknown, headers = { "X-Server-Time": SERVER_TIME }) {
  return new Response(JSON.stringify(body), { status, headers });
}

function waitForAbort(signal?: AbortSignal) {
  return new Promise<never>((_, reject) => signal?.addEventListener("abort", reject));
}

/** Resolves to the call's result or error, running every timer on the way. */
async function runTimersUntilSettled(call: Promise<unknown>) {
  const outcome = call.catch((error) => error);
  await jest.runAllTimersAsync();
  return outcome;
}

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  onUnauthorized.mockReset();
  globalThis.fetch = fetchMock.mockReset() as unknown as typeof fetch;
});

test("a call sends the bearer token and resolves to the body", async () => {
  fetchMock.mockResolvedValue(createResponse(200, { status: "ok" }));

  expect(await createApi().get("/health")).toEqual({ status: "ok" });
  expect(fetchMock.mock.calls[0]![0].headers.get("Authorization")).toBe("Bearer token-1");
});

test("a response sets the server's time", async () => {
  serverTimeOffset.setState(0);
  fetchMock.mockResolvedValue(createResponse(200, {}));
  await createApi().get("/health");

  expect(getServerNow()).toBe(Date.parse(SERVER_TIME));
});

test("a refusal carries its code and details, and is not retried", async () => {
  fetchMock.mockResolvedValue(
    createResponse(422, { code: "too_far", details: { distanceM: 400 } }),
  );

  expect(await runTimersUntilSettled(createApi().get("/health"))).toMatchObject({
    status: 422,
    code: "too_far",
    details: { distanceM: 400 },
  });
  expect(fetchMock).toHaveBeenCalledTimes(1);
});

test("a network error is retried twice", async () => {
  fetchMock.mockRejectedValue(new TypeError("Network request failed"));

  expect(await runTimersUntilSettled(createApi().get("/health"))).toMatchObject({
    code: "network_error",
  });
  expect(fetchMock).toHaveBeenCalledTimes(3);
});

test("a call with no answer times out after 15 seconds", async () => {
  fetchMock.mockImplementation((request) => waitForAbort(request.signal));
  const startedAt = Date.now();

  expect(await runTimersUntilSettled(createApi().get("/health", { retry: false }))).toMatchObject({
    code: "timeout",
  });
  expect(Date.now() - startedAt).toBe(15_000);
});

test("a call times out when the body never ends and ignores the abort", async () => {
  const response = createResponse(200, {});
  response.text = response.json = () => new Promise<never>(() => {});
  fetchMock.mockResolvedValue(response);

  expect(await runTimersUntilSettled(createApi().get("/health"))).toMatchObject({
    code: "timeout",
  });
});

test("offline, a call fails without a request", async () => {
  onlineManager.setOnline(false);

  await expect(createApi().get("/health")).rejects.toMatchObject({ code: "offline" });
  expect(fetchMock).not.toHaveBeenCalled();
});

test("a Wi-Fi sign-in page's answer counts as a network error", async () => {
  fetchMock.mockImplementation(async () => new Response("{}", { status: 200 }));

  expect(await runTimersUntilSettled(createApi().get("/health"))).toMatchObject({
    code: "network_error",
  });
});

test("only the API's own 401 ends the session", async () => {
  fetchMock.mockResolvedValueOnce(new Response("Proxy login", { status: 401 }));
  await runTimersUntilSettled(createApi().get("/me"));
  expect(onUnauthorized).not.toHaveBeenCalled();

  fetchMock.mockResolvedValueOnce(createResponse(401, { code: "unauthorized" }));
  await runTimersUntilSettled(createApi().get("/me"));
  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test("a slow upload that keeps progressing does not time out", async () => {
  const api = createApi({
    async upload({ onProgress, signal }) {
      for (const fraction of [0.2, 0.4, 0.6, 0.8]) {
        const step = new Promise((resolve) => setTimeout(resolve, 50_000));
        await Promise.race([step, waitForAbort(signal)]);
        onProgress?.(fraction);
      }
      return { status: 201, body: '{"path":"a.jpg"}' };
    },
  });

  expect(await runTimersUntilSettled(api.uploadMedia(PHOTO, "location-1"))).toBe("a.jpg");
});

test("uploading a missing file is a refusal, so that the queue stops retrying it", async () => {
  const upload = createApi({ exists: () => false }).uploadMedia(PHOTO, "location-1");

  await expect(upload).rejects.toMatchObject({ status: 422, code: "file_missing" });
});
