import {
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioPlayer,
  useAudioPlayerStatus,
  useAudioRecorder,
  useAudioRecorderState,
  type RecordingOptions,
} from "expo-audio";
import { useKeepAwake } from "expo-keep-awake";

import type { AudioAdapter, AudioPlayer, AudioRecorder, AudioSource } from "../types";
import { importFile } from "./local-files";
import { toPermissionStatus } from "./permissions";

/** Mono AAC: five minutes of speech take 2.4 MB. */
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};
const STATUS_INTERVAL_MS = 100;
const SILENCE_DB = -60;

export const audio: AudioAdapter = {
  getPermission: async () => toPermissionStatus(await getRecordingPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await requestRecordingPermissionsAsync()),
  useRecorder,
  usePlayer,
};

function useRecorder(): AudioRecorder {
  // expo-audio pauses a recording when the screen locks, which takes 30 seconds by default.
  useKeepAwake();
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const {
    isRecording,
    durationMillis,
    metering = SILENCE_DB,
  } = useAudioRecorderState(recorder, STATUS_INTERVAL_MS);
  return {
    isRecording,
    durationMs: durationMillis,
    level: Math.min(Math.max(1 - metering / SILENCE_DB, 0), 1),

    async start() {
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      await recorder.prepareToRecordAsync();
      recorder.record();
    },

    async stop() {
      await recorder.stop();
      await enterPlaybackMode();
      if (!recorder.uri) throw new Error("The audio recorder stopped without a file");
      return importFile(recorder.uri, {
        directory: "cache",
        name: "recording.m4a",
        mimeType: "audio/mp4",
      });
    },
  };
}

function usePlayer(source: AudioSource): AudioPlayer {
  const player = useAudioPlayer(source, { updateInterval: STATUS_INTERVAL_MS });
  const { isLoaded, playing, currentTime, duration } = useAudioPlayerStatus(player);
  const positionMs = currentTime * 1000;
  const durationMs = duration * 1000;
  return {
    isLoaded,
    isPlaying: playing,
    positionMs,
    durationMs,
    async play() {
      await enterPlaybackMode();
      if (positionMs > 0 && durationMs - positionMs < STATUS_INTERVAL_MS) await player.seekTo(0);
      player.play();
    },
    pause: () => player.pause(),
  };
}

function enterPlaybackMode(): Promise<void> {
  return setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
}
