/**
 * On a phone `fetch` is expo/fetch, which accepts less than Node's. Tests run its real JavaScript
 * and replace only the native request, which jest-expo leaves as a stub.
 */

type NativeRequestInit = { method: string; headers: [string, string][] };

const { expo, originalfetch: nodeFetch } = globalThis as unknown as {
  expo: { SharedObject: new () => object; modules: Record<string, unknown> };
  originalfetch: typeof fetch;
};

class NativeResponse extends expo.SharedObject {
  source!: Response;
  content!: ArrayBuffer;

  get _rawHeaders() {
    return [...this.source.headers];
  }
  get status() {
    return this.source.status;
  }
  get statusText() {
    return this.source.statusText;
  }
  get url() {
    return this.source.url;
  }
  get redirected() {
    return this.source.redirected;
  }
  async startStreaming() {
    return new Uint8Array(this.content);
  }
  cancelStreaming() {}
  async arrayBuffer() {
    return this.content;
  }
  async text() {
    return Buffer.from(this.content).toString();
  }
}

class NativeRequest {
  private readonly abortController = new AbortController();

  constructor(private readonly response: NativeResponse) {}

  async start(url: string, { method, headers }: NativeRequestInit, body: BodyInit | null) {
    const { signal } = this.abortController;
    this.response.source = await nodeFetch(url, { method, headers, body, signal });
    this.response.content = await this.response.source.arrayBuffer();
  }

  cancel() {
    this.abortController.abort();
  }
}

expo.modules.ExpoFetchModule = { NativeRequest, NativeResponse };

// React Native's Request and Headers come from whatwg-fetch, and expo/fetch relies on that.
const whatwgFetch = require("whatwg-fetch");
Object.assign(globalThis, { Headers: whatwgFetch.Headers, Request: whatwgFetch.Request });

export {};
