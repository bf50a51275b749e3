import Constants from "expo-constants";
import { Linking, Platform } from "react-native";

import type { Adapters } from "../types";
import { resolveApiUrl } from "./api-url";
import { audio } from "./audio";
import { DialogDateTimePicker, InlineDateTimePicker } from "./DateTimePicker";
import { documentPicker } from "./document-picker";
import { files } from "./files";
import { location } from "./location";
import { MapView } from "./MapView";
import { network } from "./network";
import { photos } from "./photos";
import { push } from "./push";
import { secureStorage } from "./secure-storage";

const isAndroid = Platform.OS === "android";
const canShowMap = !isAndroid || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;

export const deviceAdapters: Adapters = {
  apiUrl: resolveApiUrl({
    configuredUrl: process.env.EXPO_PUBLIC_API_URL,
    metroHostUri: Constants.expoConfig?.hostUri,
    isDevelopment: __DEV__,
  }),
  location,
  photos,
  files,
  secureStorage,
  network,
  push,
  audio,
  documentPicker,
  MapView: canShowMap ? MapView : null,
  DateTimePicker: isAndroid ? DialogDateTimePicker : InlineDateTimePicker,
  dateTimePickerPresentation: isAndroid ? "dialog" : "inline",
  openSettings: () => Linking.openSettings(),
};
