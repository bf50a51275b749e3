import type { Adapters } from "@/lib/adapters/types";

import { createFakeAudio } from "./audio";
import { createDeviceControls } from "./controls";
import { createFakeDocumentPicker } from "./document-picker";
import { FakeDateTimePicker } from "./FakeDateTimePicker";
import { FakeMapView } from "./FakeMapView";
import { createFakeFileSystem } from "./file-system";
import { createFakeFiles } from "./files";
import { createFakeLocation } from "./location";
import { createFakeNetwork } from "./network";
import { createFakePhotos } from "./photos";
import { createFakePush } from "./push";
import { createDeviceStore, recordSettingsOpen, type DeviceStore } from "./state";
import { createFakeSecureStorage, createMemoryStorage, type KeyValueStorage } from "./storage";

type FakeAdapterOptions = {
  apiUrl?: string;
  /** Holds secure storage and the document directory. The default is in memory. */
  storage?: KeyValueStorage;
  store?: DeviceStore;
  /** False behaves like an Android build without a maps key. */
  hasMap?: boolean;
};

export type FakeControls = ReturnType<typeof createFakeAdapters>["controls"];

/** Creates one fake device. To simulate a restart, render `App` again with the same adapters. */
export function createFakeAdapters({
  apiUrl = "http://127.0.0.1:8000",
  storage = createMemoryStorage(),
  store = createDeviceStore(),
  hasMap = true,
}: FakeAdapterOptions = {}) {
  const fileSystem = createFakeFileSystem(storage);
  const { push, pushControls } = createFakePush(store);
  const adapters: Adapters = {
    apiUrl,
    location: createFakeLocation(store),
    photos: createFakePhotos(store, fileSystem),
    files: createFakeFiles(store, fileSystem),
    secureStorage: createFakeSecureStorage(storage),
    network: createFakeNetwork(store),
    push,
    audio: createFakeAudio(store, fileSystem),
    documentPicker: createFakeDocumentPicker(store, fileSystem),
    MapView: hasMap ? FakeMapView : null,
    DateTimePicker: FakeDateTimePicker,
    dateTimePickerPresentation: "inline",
    openSettings: () => recordSettingsOpen(store),
  };
  return { adapters, controls: { ...createDeviceControls(store), ...pushControls } };
}
