import { Platform } from "react-native";

jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("expo-audio", () => ({ RecordingPresets: {} }));
jest.mock("expo-notifications", () => ({}));
jest.mock("react-native-maps", () => ({}));

function loadAdapters(hasGoogleMapsKey: boolean) {
  jest.resetModules();
  jest.doMock("expo-constants", () => ({ expoConfig: { extra: { hasGoogleMapsKey } } }));
  return require("@/lib/adapters/device").deviceAdapters;
}

test("without a Google Maps key only iOS has a map", () => {
  expect(loadAdapters(false).MapView !== null).toBe(Platform.OS === "ios");
});

test("with a Google Maps key there is a map", () => {
  expect(loadAdapters(true).MapView).not.toBeNull();
});
