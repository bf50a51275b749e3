// Under Jest the global fetch is the app's, which fails while the fake device is offline.
const nodeFetch = (globalThis as { originalfetch?: typeof fetch }).originalfetch ?? fetch;

export type Api = ReturnType<typeof createApi>;

/** A JSON client for arranging and checking server state. It throws unless the status is 2xx. */
export function createApi(url: string, token?: string) {
  function createMethod(method: string) {
    return async <Result = any>(path: string, body?: unknown): Promise<Result> => {
      const response = await nodeFetch(url + path, {
        method,
        headers: {
          "Content-Type": "application/json",
          ...(token && { Authorization: `Bearer ${token}` }),
        },
        body: JSON.stringify(body),
      });
      const text = await response.text();
      if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
      return text ? JSON.parse(text) : (undefined as Result);
    };
  }

  return {
    get: createMethod("GET"),
    post: createMethod("POST"),
    put: createMethod("PUT"),
    patch: createMethod("PATCH"),
    delete: createMethod("DELETE"),
  };
}
