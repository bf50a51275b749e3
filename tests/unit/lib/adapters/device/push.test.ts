import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { push } from "@/lib/adapters/device/push";

jest.mock("expo-notifications", () => {
  let lastResponse: unknown = null;
  return {
    AndroidImportance: { HIGH: 6 },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    getDevicePushTokenAsync: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
    setLastResponse: (response: unknown) => (lastResponse = response),
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => (lastResponse = null),
  };
});

const notifications = Notifications as any;

function createResponse(identifier: string) {
  return { notification: { request: { identifier, content: { data: { taskId: identifier } } } } };
}

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

beforeEach(() => AsyncStorage.clear());

test("configuring shows foreground pushes, and creates a channel on Android only", async () => {
  await push.configure("Activity");

  const [handler] = notifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
  expect(notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === "android" ? 1 : 0,
  );
});

test("the device token names its platform", async () => {
  notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: "abc" });

  expect(await push.getDeviceToken()).toEqual({ platform: Platform.OS, token: "abc" });
});

test("a build that cannot receive pushes has no token", async () => {
  notifications.getDevicePushTokenAsync.mockRejectedValue(new Error("Not available in Expo Go"));

  expect(await push.getDeviceToken()).toBeNull();
});

test("a denied permission is undetermined until it has been requested", async () => {
  const response = { granted: false, status: "denied", canAskAgain: true };
  notifications.getPermissionsAsync.mockResolvedValue(response);
  notifications.requestPermissionsAsync.mockResolvedValue(response);

  expect(await push.getPermission()).toBe("undetermined");
  await push.requestPermission();
  expect(await push.getPermission()).toBe("denied");
});

test("the launch tap is reported once, before later taps", async () => {
  const listener = jest.fn();
  notifications.setLastResponse(createResponse("first"));

  push.subscribeToTaps(listener);
  const [emitResponse] = notifications.addNotificationResponseReceivedListener.mock.lastCall;
  emitResponse(createResponse("first"));
  await emitResponse(createResponse("second"));

  expect(listener.mock.calls).toEqual([[{ taskId: "first" }], [{ taskId: "second" }]]);
});

test("subscribing again does not repeat the launch tap", async () => {
  const listener = jest.fn();
  notifications.setLastResponse(createResponse("first"));

  push.subscribeToTaps(jest.fn())();
  push.subscribeToTaps(listener);
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
});

test("a launch tap that the system repeats after a restart is ignored", async () => {
  const listener = jest.fn();

  for (let launchIndex = 0; launchIndex < 2; launchIndex++) {
    notifications.setLastResponse(createResponse("first"));
    push.subscribeToTaps(listener);
    await flushPromises();
  }

  expect(listener).toHaveBeenCalledTimes(1);
});
