import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { useToast } from "@/components/ui/ToastProvider";
import { useAdapters } from "@/lib/adapters/context";
import type { AudioSource } from "@/lib/adapters/types";
import { formatAudioTime } from "@/lib/handbook/imports";
import { spacing } from "@/lib/theme";

export function RecordingPlayer({ source }: { source: AudioSource }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { audio } = useAdapters();
  const { isLoaded, isPlaying, positionMs, durationMs, play, pause } = audio.usePlayer(source);
  const playRecording = () => play().catch(() => toast.error(t("handbook.voice.playFailed")));

  return (
    <Card padding="compact" contentStyle={styles.player}>
      <IconButton
        variant="brand"
        icon={isPlaying ? "pause" : "play"}
        label={t(isPlaying ? "handbook.voice.pause" : "handbook.voice.play")}
        onPress={isPlaying ? pause : playRecording}
      />
      <View style={styles.track}>
        <View style={styles.labels}>
          <Text variant="label">{t("handbook.voice.title")}</Text>
          <Text variant="metadata" tone="secondary" tabular>
            {isLoaded
              ? `${formatAudioTime(positionMs)} / ${formatAudioTime(durationMs)}`
              : t("common.loading")}
          </Text>
        </View>
        <ProgressBar
          tone="accent"
          value={positionMs}
          max={durationMs}
          label={t("handbook.voice.position")}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  player: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  track: { flex: 1, gap: spacing.sm },
  labels: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
});
