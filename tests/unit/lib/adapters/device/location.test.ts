import { Accuracy } from "expo-location";
import NativeLocation from "expo-location/build/ExpoLocation";
import { setImmediate as flushPromises } from "node:timers/promises";
import { Linking, Platform } from "react-native";

import { location } from "@/lib/adapters/device/location";

// jest-expo replaces the native module; expo-location's own JavaScript runs.
const nativeLocation = NativeLocation as any;
const granted = { granted: true, status: "granted", canAskAgain: true };
const refused = { granted: false, status: "denied", canAskAgain: true };

beforeEach(() => {
  nativeLocation.watchPositionImplAsync = jest.fn(async () => {});
  nativeLocation.removeWatchAsync = jest.fn(async () => {});
});

function startWatch() {
  const onFix = jest.fn();
  const onError = jest.fn();
  const stop = location.watchPosition(onFix, onError);
  const [watchId, options] = nativeLocation.watchPositionImplAsync.mock.calls[0];
  function emitPosition(accuracy: number | null, extra = {}) {
    const coords = { latitude: 54.6872, longitude: 25.2797, accuracy };
    nativeLocation.emit("Expo.locationChanged", {
      watchId,
      location: { coords, timestamp: 1000, ...extra },
    });
  }
  return { onFix, onError, stop, watchId, options, emitPosition };
}

test.each([
  ["undetermined", { ...refused, status: "undetermined" }],
  ["denied", refused],
  ["blocked", { ...refused, canAskAgain: false }],
  ["granted", { ...granted, ios: { accuracy: "full" } }],
  ["granted", { ...granted, android: { accuracy: "fine" } }],
  ["approximate", { ...granted, ios: { accuracy: "reduced" } }],
  ["approximate", { ...granted, android: { accuracy: "coarse" } }],
  ["blocked", { ...refused, canAskAgain: false, ios: { accuracy: "reduced" } }],
])("the permission is %s for %j", async (expected, response) => {
  nativeLocation.getForegroundPermissionsAsync = async () => response;
  nativeLocation.requestForegroundPermissionsAsync = async () => response;

  expect(await location.getPermission()).toBe(expected);
  expect(await location.requestPermission()).toBe(expected);
});

test("disabled location services are reported", async () => {
  nativeLocation.hasServicesEnabledAsync = async () => false;

  expect(await location.areServicesEnabled()).toBe(false);
});

test("the watch asks for high accuracy, also while standing still", () => {
  const { options } = startWatch();

  expect(options.accuracy).toBeGreaterThanOrEqual(Accuracy.High);
  expect(options.distanceInterval).toBe(0);
});

test("the watch opens no system dialog", () => {
  expect(startWatch().options.mayShowUserSettingsDialog).toBe(false);
});

test("the location switch opens on Android, and the app's settings on iOS", async () => {
  await location.openServicesSettings();

  expect(Platform.OS === "android" ? Linking.sendIntent : Linking.openSettings).toHaveBeenCalled();
});

test("a fix carries its accuracy, timestamp and mocked flag", () => {
  const { onFix, emitPosition } = startWatch();

  emitPosition(8, { mocked: true });

  expect(onFix).toHaveBeenCalledWith({
    lat: 54.6872,
    lng: 25.2797,
    accuracyM: 8,
    timestamp: 1000,
    mocked: true,
  });
});

test.each([null, -1, 0])("an accuracy of %s is unknown", (accuracy) => {
  const { onFix, emitPosition } = startWatch();

  emitPosition(accuracy);

  expect(onFix).toHaveBeenCalledWith(expect.objectContaining({ accuracyM: null, mocked: false }));
});

test("a watch stopped while it starts reports nothing and is removed", async () => {
  const { onFix, stop, watchId, emitPosition } = startWatch();

  stop();
  emitPosition(8);
  await flushPromises();

  expect(onFix).not.toHaveBeenCalled();
  expect(nativeLocation.removeWatchAsync).toHaveBeenCalledWith(watchId);
});

test("a watch that cannot start reports the error", async () => {
  const error = new Error("Location services are disabled");
  nativeLocation.watchPositionImplAsync.mockRejectedValue(error);

  const { onError } = startWatch();
  await flushPromises();

  expect(onError).toHaveBeenCalledWith(error);
});
