import type { Page } from "@playwright/test";

import type { FakeControls } from "@/dev/adapters";
import { createDeviceControls } from "@/dev/adapters/controls";
import type { DeviceStore } from "@/dev/adapters/state";

export type Device = {
  [Name in keyof FakeControls]: (
    ...args: Parameters<FakeControls[Name]>
  ) => Promise<ReturnType<FakeControls[Name]>>;
};

type ControlTable = Record<string, (...args: unknown[]) => unknown>;

/** Forwards each control to the page. Before the app is opened, they change `initialStore`. */
export function createDevice(page: Page, initialStore: DeviceStore): Device {
  const initialControls = createDeviceControls(initialStore) as ControlTable;

  async function callControl(name: string, args: unknown[]) {
    if (page.url() !== "about:blank") {
      return page.evaluate(
        (call) => (window.deviceControls as ControlTable)[call.name]!(...call.args),
        { name, args },
      );
    }
    const control = initialControls[name];
    if (!control) throw new Error(`device.${name} needs an open app`);
    return control(...args);
  }

  const names = [...Object.keys(initialControls), "tapPush", "receivePush", "getPushToken"];
  return Object.fromEntries(
    names.map((name) => [name, (...args: unknown[]) => callControl(name, args)]),
  ) as Device;
}
