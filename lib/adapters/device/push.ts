import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { PushAdapter, PushData } from "../types";
import { toPermissionStatus } from "./permissions";

/** Must equal `defaultChannel` in app.config.ts. */
const ANDROID_CHANNEL_ID = "default";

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

  getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await Notifications.requestPermissionsAsync()),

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
    function reportTap({ notification }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      // The tap that launched the app can also arrive as an event.
      if (notification.request.identifier === lastIdentifier) return;
      lastIdentifier = notification.request.identifier;
      listener(getPushData(notification));
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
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
