import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { PushAdapter, PushData } from "../types";
import { toPermissionStatus } from "./permissions";

/** Must equal `defaultChannel` in app.config.ts. */
const ANDROID_CHANNEL_ID = "default";
const PERMISSION_REQUESTED_KEY = "crewmark.push-permission-requested";
const LAST_TAP_KEY = "crewmark.last-push-tap";

export const push: PushAdapter = {
  async configure(androidChannelName) {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        // Android shows no banner for a silent notification.
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    if (Platform.OS === "android") {
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: androidChannelName,
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
  },

  async getPermission() {
    const status = toPermissionStatus(await Notifications.getPermissionsAsync());
    // Android 13 and later report `denied` before the first prompt too.
    const isUnasked =
      status === "denied" && !(await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY));
    return isUnasked ? "undetermined" : status;
  },

  async requestPermission() {
    await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, "true").catch(console.warn);
    return toPermissionStatus(await Notifications.requestPermissionsAsync());
  },

  async getDeviceToken() {
    try {
      const { data } = await Notifications.getDevicePushTokenAsync();
      return { platform: Platform.OS === "ios" ? "ios" : "android", token: String(data) };
    } catch {
      // Expo Go on Android and builds without Firebase have no token. Activity works without push.
      return null;
    }
  },

  subscribeToTaps(listener) {
    let lastIdentifier: string | undefined;
    async function reportTap({ notification }: Notifications.NotificationResponse) {
      const { identifier } = notification.request;
      Notifications.clearLastNotificationResponse();
      // The tap that launched the app can also arrive as an event.
      if (identifier === lastIdentifier) return;
      lastIdentifier = identifier;
      // Android repeats the launch intent whenever it recreates the activity, as after the camera.
      if (identifier === (await AsyncStorage.getItem(LAST_TAP_KEY))) return;
      listener(getPushData(notification));
      AsyncStorage.setItem(LAST_TAP_KEY, identifier).catch(console.warn);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) void reportTap(launchResponse);
    return () => subscription.remove();
  },

  subscribeToMessages(listener) {
    const subscription = Notifications.addNotificationReceivedListener((notification) =>
      listener(getPushData(notification)),
    );
    return () => subscription.remove();
  },
};

/** expo-notifications fills `data` from the payload's `body` key. */
function getPushData({ request }: Notifications.Notification): PushData {
  return request.content.data ?? {};
}
