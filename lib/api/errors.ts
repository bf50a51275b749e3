/** A refusal by the server, or a request that got no answer (`status` 0). */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(`Request failed with status ${status}, code ${code}`);
  }
}

/** `body` is the server's error object, or anything that a proxy answered in its place. */
export function createResponseError(status: number, body: unknown): ApiError {
  const { code, details } = (body ?? {}) as { code?: unknown; details?: ApiError["details"] };
  if (typeof code === "string") return new ApiError(status, code, details);
  return new ApiError(status, status === 413 ? "payload_too_large" : "server_error");
}

export function hasErrorCode(error: unknown, ...codes: string[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the request may not have reached the API at all. */
export function isConnectionError(error: unknown): error is ApiError {
  return error instanceof ApiError && [0, 502, 504].includes(error.status);
}

/** Whether the same request can succeed later. */
export function isTransientError(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    (error.status === 0 ||
      error.status === 429 ||
      error.code === "server_error" ||
      error.status >= 500)
  );
}

export function isAccessError(error: unknown): error is ApiError {
  return hasErrorCode(error, "forbidden", "not_found");
}
