// Lets this file import TypeScript modules.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import englishLocale from "./assets/locales/en.json";
import { colors } from "./lib/theme";

const APPLICATION_ID = "app.crewmark";
const googleMapsKey: string | undefined = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const buildNumber = Number(process.env.BUILD_NUMBER ?? 1);
const permissionTexts = englishLocale.ios;

const config: ExpoConfig = {
  name: "Crewmark",
  slug: "crewmark",
  scheme: "crewmark",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "light",
  backgroundColor: colors.background,
  icon: "./assets/icon.png",
  locales: { en: "./assets/locales/en.json", lt: "./assets/locales/lt.json" },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(buildNumber),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: buildNumber,
    // The query cache and the offline queue hold business data.
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: colors.brand,
    },
    // Expo's template adds these. WRITE_EXTERNAL_STORAGE stays: the camera needs it on Android 9.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  extra: { hasGoogleMapsKey: Boolean(googleMapsKey) },
  plugins: [
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 160, backgroundColor: colors.brand },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never requested, but the library links the API, and the App Store then requires a text.
        motionUsagePermission: permissionTexts.NSMotionUsageDescription,
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: permissionTexts.NSMicrophoneUsageDescription,
      },
    ],
    [
      "expo-audio",
      {
        microphonePermission: permissionTexts.NSMicrophoneUsageDescription,
        enableBackgroundPlayback: false,
      },
    ],
    [
      "expo-notifications",
      { icon: "./assets/notification-icon.png", color: colors.brand, defaultChannel: "default" },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-localization", { supportedLocales: ["en", "lt"] }],
    ["react-native-maps", { androidGoogleMapsApiKey: googleMapsKey }],
    "@react-native-community/datetimepicker",
  ],
};

export default config;
