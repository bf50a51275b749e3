import { createDeviceStore, type DeviceState } from "@/dev/adapters/state";

import { DEVICE_STATE_KEY } from "./storage-keys";

function parseState(json: string | null): Partial<DeviceState> {
  return JSON.parse(json ?? "{}") as Partial<DeviceState>;
}

/** Kept in sessionStorage, so it survives a reload and the control page shares it with its iframe. */
export const deviceStore = createDeviceStore(parseState(sessionStorage.getItem(DEVICE_STATE_KEY)));

deviceStore.subscribe(({ sharedFiles, positionWatcherCount, ...settings }) => {
  sessionStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(settings));
});

window.addEventListener("storage", (event) => {
  // Reads the current value: applying an outdated event's value would echo between the frames.
  if (event.key === DEVICE_STATE_KEY)
    deviceStore.setState(parseState(sessionStorage.getItem(event.key)));
});
