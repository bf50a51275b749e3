import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";

import { useToast } from "@/components/ui/ToastProvider";
import { useAdapters } from "@/lib/adapters/context";
import type { LocalFile } from "@/lib/adapters/types";
import { MAX_RECORDING_MS } from "@/lib/handbook/imports";
import { playHaptic } from "@/lib/haptics";

type RecordingState =
  | { stage: "idle" | "starting" | "recording" | "stopping" | "denied" | "blocked" }
  | { stage: "recorded"; file: LocalFile };

export function useVoiceRecording() {
  const { t } = useTranslation();
  const toast = useToast();
  const { audio, files } = useAdapters();
  const recorder = audio.useRecorder();
  const [state, setState] = useState<RecordingState>({ stage: "idle" });
  const file = state.stage === "recorded" ? state.file : undefined;
  const isRecording = state.stage === "recording";

  function handleFailure() {
    setState({ stage: "idle" });
    toast.error(t("handbook.voice.failed"));
  }

  async function startRecording() {
    setState({ stage: "starting" });
    try {
      const permission = await audio.requestPermission();
      if (permission !== "granted") {
        return setState({ stage: permission === "blocked" ? "blocked" : "denied" });
      }
      await recorder.start();
      playHaptic("impact");
      setState({ stage: "recording" });
    } catch {
      handleFailure();
    }
  }

  function stopRecording() {
    setState({ stage: "stopping" });
    playHaptic("impact");
    recorder.stop().then((file) => setState({ stage: "recorded", file }), handleFailure);
  }

  // The recorder's own flag, since its duration is the previous take's until it has restarted.
  const hasReachedLimit =
    isRecording && recorder.isRecording && recorder.durationMs >= MAX_RECORDING_MS;
  const stopAtLimit = useEffectEvent(() => {
    stopRecording();
    toast.info(t("handbook.voice.limitReached"));
  });
  useEffect(() => {
    if (!hasReachedLimit) return;
    const timeout = setTimeout(stopAtLimit);
    return () => clearTimeout(timeout);
  }, [hasReachedLimit]);

  useEffect(() => {
    if (state.stage !== "blocked") return;
    // The user returns from the system settings.
    const subscription = AppState.addEventListener("change", async () => {
      if ((await audio.getPermission()) === "granted") setState({ stage: "idle" });
    });
    return () => subscription.remove();
  }, [audio, state.stage]);

  useEffect(() => file && (() => void files.delete(file)), [file, files]);

  return {
    stage: state.stage,
    file,
    durationMs: isRecording || state.stage === "stopping" ? recorder.durationMs : 0,
    level: isRecording ? recorder.level : 0,
    startRecording,
    stopRecording,
    discardRecording: () => setState({ stage: "idle" }),
  };
}
