import { useEffect, useState } from "react";

import type { AudioAdapter, AudioPlayer } from "@/lib/adapters/types";

import type { FakeFileSystem } from "./file-system";
import { createFakePermission } from "./permissions";
import recordingSample from "./samples/recording.json";
import type { DeviceStore } from "./state";

const TICK_MS = 100;

/** Every recording is the same synthesized English speech. Playback only advances its position. */
export function createFakeAudio(store: DeviceStore, fileSystem: FakeFileSystem): AudioAdapter {
  return {
    ...createFakePermission(store, "microphone"),
    usePlayer,
    useRecorder() {
      const [isRecording, setIsRecording] = useState(false);
      const [durationMs, setDurationMs] = useElapsedMs(isRecording);
      return {
        isRecording,
        durationMs,
        level: isRecording
          ? 0.15 + 0.75 * Math.abs(Math.sin(durationMs / 230) * Math.cos(durationMs / 710))
          : 0,
        async start() {
          setDurationMs(0);
          setIsRecording(true);
        },
        async stop() {
          setIsRecording(false);
          return fileSystem.write("cache", {
            name: "recording.m4a",
            mimeType: "audio/mp4",
            base64: recordingSample.base64,
          });
        },
      };
    },
  };
}

function usePlayer(): AudioPlayer {
  const { durationMs } = recordingSample;
  const [isPlaying, setIsPlaying] = useState(false);
  const [positionMs, setPositionMs] = useElapsedMs(isPlaying);
  if (isPlaying && positionMs >= durationMs) setIsPlaying(false);
  return {
    isLoaded: true,
    isPlaying,
    positionMs: Math.min(positionMs, durationMs),
    durationMs,
    async play() {
      if (positionMs >= durationMs) setPositionMs(0);
      setIsPlaying(true);
    },
    pause: () => setIsPlaying(false),
  };
}

function useElapsedMs(isRunning: boolean) {
  const [elapsedMs, setElapsedMs] = useState(0);
  useEffect(() => {
    if (!isRunning) return;
    const interval = setInterval(() => setElapsedMs((value) => value + TICK_MS), TICK_MS);
    return () => clearInterval(interval);
  }, [isRunning]);
  return [elapsedMs, setElapsedMs] as const;
}
