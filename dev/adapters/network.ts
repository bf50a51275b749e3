import type { NetworkAdapter } from "@/lib/adapters/types";

import type { DeviceStore } from "./state";

const connectedFetch = globalThis.fetch;

/** Also replaces the global `fetch`, so that HTTP requests fail while this device is offline. */
export function createFakeNetwork(store: DeviceStore): NetworkAdapter {
  globalThis.fetch = async (input, init) => {
    const url = input instanceof Request ? input.url : String(input);
    if (!store.getState().isOnline && url.startsWith("http")) {
      throw new TypeError("Network request failed");
    }
    return connectedFetch(input, init);
  };

  return {
    subscribe(listener) {
      listener(store.getState().isOnline);
      return store.subscribe((state, previousState) => {
        if (state.isOnline !== previousState.isOnline) listener(state.isOnline);
      });
    },
  };
}
