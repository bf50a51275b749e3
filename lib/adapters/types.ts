import type { ComponentType } from "react";
import type { StyleProp, ViewStyle } from "react-native";

/** Everything the app needs from the device. The entry point passes it to `App`. */
export type Adapters = {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  location: LocationAdapter;
  photos: PhotosAdapter;
  files: FilesAdapter;
  secureStorage: SecureStorageAdapter;
  network: NetworkAdapter;
  push: PushAdapter;
  audio: AudioAdapter;
  documentPicker: DocumentPickerAdapter;
  /** Null on an Android build without a Google Maps key, where mounting a map crashes. */
  MapView: ComponentType<MapViewProps> | null;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** An `inline` picker belongs in a sheet; a `dialog` picker opens itself when mounted. */
  dateTimePickerPresentation: "inline" | "dialog";
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
};

export type Unsubscribe = () => void;

/** After `denied` the system prompt can be shown again; after `blocked` only settings help. */
export type PermissionStatus = "undetermined" | "granted" | "denied" | "blocked";

/** `approximate` is granted with Precise Location turned off. */
export type LocationPermissionStatus = PermissionStatus | "approximate";

export type Coordinates = { lat: number; lng: number };

export type PositionFix = Coordinates & {
  accuracyM: number | null;
  /** Epoch milliseconds on the device's clock: compare with `Date.now()`, not server time. */
  timestamp: number;
  mocked: boolean;
};

export type LocationAdapter = {
  getPermission(): Promise<LocationPermissionStatus>;
  requestPermission(): Promise<LocationPermissionStatus>;
  areServicesEnabled(): Promise<boolean>;
  /** Opens the location switch on Android. iOS can open only this app's settings. */
  openServicesSettings(): Promise<void>;
  /** Watches at high accuracy. There is no timeout, and the first fix can be an old one. */
  watchPosition(onFix: (fix: PositionFix) => void, onError: (error: Error) => void): Unsubscribe;
};

/**
 * A file in the app's storage. It can be persisted as JSON: the path is relative, because iOS
 * moves the app's container on updates. `FilesAdapter.getUri` resolves it.
 */
export type LocalFile = {
  /** The system may purge `cache`; a `document` file stays until it is deleted. */
  directory: "document" | "cache";
  path: string;
  mimeType: string;
};

/** A JPEG in the document directory whose longer edge is at most 1600 px. */
export type LocalPhoto = LocalFile & { width: number; height: number };

export type PhotoResult =
  | { status: "picked"; photos: LocalPhoto[] }
  | { status: "canceled" }
  | { status: "denied" | "blocked" };

/** The caller owns the returned photos and deletes them with `FilesAdapter.delete`. */
export type PhotosAdapter = {
  takePhoto(): Promise<PhotoResult>;
  pickPhotos(selectionLimit: number): Promise<PhotoResult>;
  /** Photos chosen before Android killed the app in the background. They are returned once. */
  getPendingPhotos(): Promise<LocalPhoto[]>;
};

export type TransferOptions = {
  url: string;
  headers: Record<string, string>;
  /** Receives 0 to 1. It is not called while the total size is unknown. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
};

export type UploadOptions = TransferOptions & { file: LocalFile; fields: Record<string, string> };
export type DownloadOptions = TransferOptions & { fileName: string; mimeType: string };
export type HttpResult = { status: number; body: string };
export type DownloadResult = { ok: true; file: LocalFile } | ({ ok: false } & HttpResult);

/** Transfers resolve for every HTTP status. They reject on a network error or an abort. */
export type FilesAdapter = {
  /** A URI for an image or the audio player. Do not persist it. */
  getUri(file: LocalFile): string;
  exists(file: LocalFile): boolean;
  /** Sends a multipart POST with the file in the part named `file`. */
  upload(options: UploadOptions): Promise<HttpResult>;
  /** Saves a GET response in the cache directory. */
  download(options: DownloadOptions): Promise<DownloadResult>;
  share(file: LocalFile): Promise<void>;
  /** Does nothing if the file does not exist. */
  delete(file: LocalFile): Promise<void>;
};

export type SecureStorageAdapter = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
};

export type NetworkAdapter = {
  /** Reports the current state, then every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
};

export type PushToken = { platform: "ios" | "android"; token: string };
export type PushData = Record<string, unknown>;

export type PushAdapter = {
  /** Shows pushes in the foreground and creates the Android channel. Call it before the rest. */
  configure(androidChannelName: string): Promise<void>;
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** The APNs or FCM token, or null where this build cannot receive pushes. */
  getDeviceToken(): Promise<PushToken | null>;
  /** Reports each tap once, starting with the tap that launched the app, if any. */
  subscribeToTaps(listener: (data: PushData) => void): Unsubscribe;
  /** Reports pushes that arrive while the app is in the foreground. */
  subscribeToMessages(listener: (data: PushData) => void): Unsubscribe;
};

export type AudioRecorder = {
  isRecording: boolean;
  durationMs: number;
  /** Input loudness from 0 to 1. */
  level: number;
  start(): Promise<void>;
  /** Resolves to an M4A file in the cache directory. */
  stop(): Promise<LocalFile>;
};

export type AudioSource = { uri: string; headers?: Record<string, string> };

export type AudioPlayer = {
  isLoaded: boolean;
  isPlaying: boolean;
  positionMs: number;
  durationMs: number;
  /** Starts again from the beginning once the end was reached. */
  play(): Promise<void>;
  pause(): void;
};

/** The hooks release the microphone and the player on unmount. */
export type AudioAdapter = {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  useRecorder(): AudioRecorder;
  usePlayer(source: AudioSource): AudioPlayer;
};

/** A copy in the cache directory. It is uploaded under `name`. */
export type PickedDocument = LocalFile & { name: string; sizeBytes: number };

export type DocumentPickerAdapter = {
  /** Resolves to null when the user cancels. */
  pickDocument(mimeTypes: string[]): Promise<PickedDocument | null>;
};

export type MapViewProps = {
  /** Null before a pin is set; the map then shows a wide area. */
  pin: Coordinates | null;
  radiusM: number;
  /** Called after a tap on the map or a drag of the pin. Without it the pin is fixed. */
  onPinChange?: (pin: Coordinates) => void;
  accessibilityLabel: string;
  /** Must give the map a height. */
  style?: StyleProp<ViewStyle>;
};

/** Values are `YYYY-MM-DD` or `HH:mm`, so the device's time zone never shifts them. */
export type DateTimePickerProps = {
  mode: "date" | "time";
  value: string;
  /** An inline picker reports every change; a dialog reports the confirmed value. */
  onChange: (value: string) => void;
  /** Called when a dialog closes, confirmed or not. Unmount the picker then. */
  onClose?: () => void;
  minimumDate?: string;
  maximumDate?: string;
  /** A language code such as `lt`. The Android dialog follows the system language. */
  locale: string;
};
