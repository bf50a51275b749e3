/** Replaces the native side of libraries that components use directly, without an adapter. */

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// Jest has no layout pass. The list is tall enough for FlashList to mount a page of 50 rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const listLayout = { x: 0, y: 0, width: 390, height: 3000 };
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({ ...listLayout, height: 56 }),
  };
});

jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

jest.mock("expo-clipboard", () => {
  let content = "";
  return {
    getStringAsync: jest.fn(async () => content),
    setStringAsync: jest.fn(async (text: string) => {
      content = text;
      return true;
    }),
  };
});

jest.mock("expo-localization", () => {
  const locales = [{ languageTag: "en-GB", languageCode: "en", regionCode: "GB" }];
  const calendars = [{ timeZone: "Europe/Vilnius", uses24hourClock: true, firstWeekday: 2 }];
  return {
    getLocales: jest.fn(() => locales),
    useLocales: jest.fn(() => locales),
    getCalendars: jest.fn(() => calendars),
    useCalendars: jest.fn(() => calendars),
  };
});

jest.mock("expo-font", () => ({
  ...jest.requireActual("expo-font"),
  isLoaded: () => true,
  loadAsync: async () => {},
  useFonts: () => [true, null],
}));
