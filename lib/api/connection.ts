import { onlineManager } from "@tanstack/react-query";
import { createStore } from "zustand/vanilla";

import { ApiError, isConnectionError } from "./errors";

const REQUEST_TIMEOUT_MS = 15_000;

/** False after a request got no answer although the phone has a network, as on poor Wi-Fi. */
export const serverReachability = createStore(() => true);

type RequestControls = {
  signal: AbortSignal;
  /** A transfer calls this on progress, so that only a stalled one times out. */
  restartTimeout: () => void;
};

type RequestLimits = { timeoutMs?: number; signal?: AbortSignal | null };

/** On Android, expo/fetch's `text()` never settles if the connection drops during the body. */
function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_, reject) => signal.addEventListener("abort", reject));
}

/** Runs one request under a timeout. Every failure becomes an `ApiError`. */
export async function runRequest<Result>(
  send: (controls: RequestControls) => Promise<Result>,
  { timeoutMs = REQUEST_TIMEOUT_MS, signal }: RequestLimits = {},
): Promise<Result> {
  if (!onlineManager.isOnline()) throw new ApiError(0, "offline");
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  let timer = setTimeout(abortRequest, timeoutMs);
  function restartTimeout() {
    clearTimeout(timer);
    timer = setTimeout(abortRequest, timeoutMs);
  }
  signal?.addEventListener("abort", abortRequest);
  try {
    const result = await Promise.race([
      send({ signal: controller.signal, restartTimeout }),
      rejectOnAbort(controller.signal),
    ]);
    serverReachability.setState(true);
    return result;
  } catch (cause) {
    if (signal?.aborted) throw new ApiError(0, "canceled");
    const code = controller.signal.aborted ? "timeout" : "network_error";
    const error = cause instanceof ApiError ? cause : new ApiError(0, code);
    serverReachability.setState(!isConnectionError(error));
    throw error;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener("abort", abortRequest);
  }
}
