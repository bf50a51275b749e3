import { useIsFocused } from "@react-navigation/native";
import { act, renderHook } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

import { createDeviceControls } from "@/dev/adapters/controls";
import { createFakeLocation } from "@/dev/adapters/location";
import { createDeviceStore, type DeviceState } from "@/dev/adapters/state";
import { useDevicePosition } from "@/hooks/clock/use-device-position";
import { useAdapters } from "@/lib/adapters/context";
import type { Adapters } from "@/lib/adapters/types";

jest.mock("@react-navigation/native", () => ({ useIsFocused: jest.fn() }));
jest.mock("@/lib/adapters/context");

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  const listeners = jest.mocked(AppState.addEventListener).mock.calls;
  await act(async () => listeners.forEach(([, listener]) => listener(state)));
  await advanceTime(0);
}

async function renderPosition(deviceState: Partial<DeviceState> = {}) {
  const store = createDeviceStore(deviceState);
  const location = createFakeLocation(store);
  jest.mocked(useAdapters).mockReturnValue({ location } as Adapters);
  const hook = renderHook(() => useDevicePosition(true));
  await advanceTime(0);
  await advanceTime(0);
  const getStatus = () => hook.result.current.position.status;
  return { ...hook, getStatus, location, controls: createDeviceControls(store) };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(useIsFocused).mockReturnValue(true);
  AppState.currentState = "active";
});
afterEach(() => jest.useRealTimers());

test("it searches for 15 s, then reports no fix", async () => {
  const { getStatus } = await renderPosition({ position: null });

  await advanceTime(14_999);
  expect(getStatus()).toBe("searching");
  await advanceTime(1);
  expect(getStatus()).toBe("noFix");
});

test("a fix after the timeout is still used", async () => {
  const { getStatus, controls } = await renderPosition({ position: null });
  await advanceTime(15_000);

  await act(async () => controls.setDistance(10));

  expect(getStatus()).toBe("located");
});

test("a fix older than 30 s is never used", async () => {
  const { getStatus } = await renderPosition({ fixAgeMs: 30_001 });
  expect(getStatus()).toBe("searching");

  await advanceTime(15_000);

  expect(getStatus()).toBe("stale");
});

test("when fixes stop, the last one expires and the watch restarts", async () => {
  const { getStatus, controls, location } = await renderPosition();
  const watchPosition = jest.spyOn(location, "watchPosition");
  controls.setPosition(null);

  await advanceTime(30_000);

  expect(getStatus()).toBe("searching");
  expect(watchPosition).toHaveBeenCalledTimes(1);
});

test("it stops watching in the background and starts again in the foreground", async () => {
  const { controls } = await renderPosition();

  await setAppState("background");
  expect(controls.getState().positionWatcherCount).toBe(0);
  await setAppState("active");
  expect(controls.getState().positionWatcherCount).toBe(1);
});

test("it stops watching under another screen", async () => {
  const { controls, rerender } = await renderPosition();

  jest.mocked(useIsFocused).mockReturnValue(false);
  rerender(undefined);

  expect(controls.getState().positionWatcherCount).toBe(0);
});

test("a permission granted in the settings is noticed on return", async () => {
  const { getStatus, controls } = await renderPosition();
  await act(async () => controls.setPermission("location", "blocked"));
  await advanceTime(2000);
  expect(getStatus()).toBe("blocked");

  await setAppState("background");
  controls.setPermission("location", "granted");
  await setAppState("active");

  expect(getStatus()).toBe("located");
});

test("location services being off is reported before the permission", async () => {
  const { getStatus, controls } = await renderPosition({ areLocationServicesEnabled: false });
  controls.setPermission("location", "blocked");
  await advanceTime(2000);

  expect(getStatus()).toBe("servicesOff");
});
