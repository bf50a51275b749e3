import createClient, {
  type Client,
  type ClientPathsWithMethod,
  type FetchOptions,
  type MethodResponse,
} from "openapi-fetch";

import type { FilesAdapter, HttpResult, LocalFile } from "@/lib/adapters/types";
import { recordServerTime } from "@/lib/server-time";

import { runRequest } from "./connection";
import { ApiError, createResponseError, hasErrorCode, isConnectionError } from "./errors";
import type { paths } from "./schema";
import type { Schemas } from "./types";

export const RETRY_DELAYS_MS = [500, 1500];
/** A transfer reports no progress while the server processes or builds the file. */
const TRANSFER_IDLE_TIMEOUT_MS = 60_000;

type HttpMethod = "get" | "post" | "put" | "patch" | "delete";
type RequestPolicy = { timeoutMs?: number; retry?: boolean };
type OptionalWhenEmpty<Options> = object extends Options ? [Options?] : [Options];

type ApiMethod<Method extends HttpMethod> = <
  Path extends ClientPathsWithMethod<Client<paths>, Method>,
>(
  path: Path,
  ...options: OptionalWhenEmpty<FetchOptions<paths[Path][Method]> & RequestPolicy>
) => Promise<MethodResponse<Client<paths>, Method, Path>>;

type TransferCallbacks = { onProgress?: (fraction: number) => void; signal?: AbortSignal };
type UploadRequest = TransferCallbacks & { kind?: Schemas["MediaKind"] };
type DownloadRequest = TransferCallbacks & { path: string; fileName: string; mimeType: string };

type ApiClientOptions = {
  apiUrl: string;
  files: FilesAdapter;
  getToken: () => string | null;
  onUnauthorized?: () => void;
  /** The delay before each retry of a request that got no answer. */
  retryDelaysMs?: number[];
};

export type ApiClient = ReturnType<typeof createApiClient>;

/** Every call resolves to the response body or rejects with an `ApiError`. */
export function createApiClient({
  apiUrl,
  files,
  getToken,
  onUnauthorized,
  retryDelaysMs = [],
}: ApiClientOptions) {
  const client = createClient<paths>({ baseUrl: apiUrl, fetch: (request) => fetch(request) });

  function getHeaders(): Record<string, string> {
    const token = getToken();
    return token ? { Authorization: `Bearer ${token}` } : {};
  }

  function throwResponseError(status: number, body: unknown): never {
    const error = createResponseError(status, body);
    if (error.code === "unauthorized") onUnauthorized?.();
    throw error;
  }

  function throwTransferError({ status, body }: HttpResult): never {
    throwResponseError(status, body.startsWith("{") ? JSON.parse(body) : body);
  }

  async function sendRequest(
    method: HttpMethod,
    path: string,
    options: object,
    signal: AbortSignal,
  ) {
    const startedAt = Date.now();
    const init = { ...options, headers: getHeaders(), signal };
    // ApiMethod has already checked `path` and `options` against the schema.
    const { data, error, response } = await client.request(method, path as never, init as never);
    if (!response.ok) throwResponseError(response.status, error);
    const serverTime = response.headers.get("X-Server-Time");
    // A Wi-Fi sign-in page can answer 200 in the server's place.
    if (!serverTime) throw new ApiError(0, "network_error");
    recordServerTime(Date.parse(serverTime), Date.now() - startedAt);
    return data;
  }

  function createMethod<Method extends HttpMethod>(method: Method) {
    type Options = RequestPolicy & { signal?: AbortSignal };
    async function request(path: string, { timeoutMs, retry = true, ...options }: Options = {}) {
      for (let attemptIndex = 0; ; attemptIndex++) {
        try {
          const limits = { timeoutMs, signal: options.signal };
          return await runRequest(
            ({ signal }) => sendRequest(method, path, options, signal),
            limits,
          );
        } catch (error) {
          const delayMs = retryDelaysMs[attemptIndex];
          const canRetry = isConnectionError(error) && !hasErrorCode(error, "offline", "canceled");
          if (!retry || !canRetry || delayMs === undefined) throw error;
          await new Promise((resolve) => setTimeout(resolve, delayMs));
        }
      }
    }
    return request as ApiMethod<Method>;
  }

  function runTransfer<Result>(
    path: string,
    { onProgress, signal }: TransferCallbacks,
    transfer: (options: { url: string; headers: Record<string, string> }) => Promise<Result>,
  ) {
    return runRequest(
      (controls) => {
        const options = {
          url: apiUrl + path,
          headers: getHeaders(),
          signal: controls.signal,
          onProgress(fraction: number) {
            controls.restartTimeout();
            onProgress?.(fraction);
          },
        };
        return transfer(options);
      },
      { timeoutMs: TRANSFER_IDLE_TIMEOUT_MS, signal },
    );
  }

  return {
    get: createMethod("get"),
    post: createMethod("post"),
    put: createMethod("put"),
    patch: createMethod("patch"),
    delete: createMethod("delete"),

    /** Resolves to the media path that a record can then attach. */
    uploadMedia: (
      file: LocalFile,
      locationId: string,
      { kind = "photo", ...callbacks }: UploadRequest = {},
    ) =>
      runTransfer("/media", callbacks, async (options) => {
        // A refusal, because the transfer would fail like a lost connection and be retried forever.
        if (!files.exists(file)) throw new ApiError(422, "file_missing");
        const result = await files.upload({ ...options, file, fields: { locationId, kind } });
        if (result.status >= 300) throwTransferError(result);
        return (JSON.parse(result.body) as { path: string }).path;
      }),

    /** `path` includes its query string. */
    download: ({ path, fileName, mimeType, ...callbacks }: DownloadRequest) =>
      runTransfer(path, callbacks, async (options) => {
        const result = await files.download({ ...options, fileName, mimeType });
        return result.ok ? result.file : throwTransferError(result);
      }),

    /** The source of an image or a recording that needs the session. */
    getSource: (path: string) => ({ uri: apiUrl + path, headers: getHeaders() }),
  };
}
