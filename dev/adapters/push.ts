import { randomUUID } from "expo-crypto";

import type { PushAdapter, PushData } from "@/lib/adapters/types";

import { createFakePermission } from "./permissions";
import type { DeviceStore } from "./state";

type PushListener = (data: PushData) => void;

export function createFakePush(store: DeviceStore) {
  const token = randomUUID().replaceAll("-", "");
  const tapListeners = new Set<PushListener>();
  const messageListeners = new Set<PushListener>();
  let launchTap: PushData | null = null;

  const push: PushAdapter = {
    ...createFakePermission(store, "push"),
    configure: async () => {},
    getDeviceToken: async () => ({ platform: "ios", token }),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      if (launchTap) listener(launchTap);
      launchTap = null;
      return () => tapListeners.delete(listener);
    },
    subscribeToMessages(listener) {
      messageListeners.add(listener);
      return () => messageListeners.delete(listener);
    },
  };

  const pushControls = {
    /** While the app is not running, this is the tap that launches it. */
    tapPush(data: PushData) {
      if (tapListeners.size === 0) launchTap = data;
      tapListeners.forEach((listener) => listener(data));
    },
    receivePush: (data: PushData) => messageListeners.forEach((listener) => listener(data)),
    getPushToken: () => token,
  };

  return { push, pushControls };
}
