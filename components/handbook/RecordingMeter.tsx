import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Rings } from "@/components/ui/Rings";
import { Text } from "@/components/ui/Text";
import { formatAudioTime, MAX_RECORDING_MS } from "@/lib/handbook/imports";
import { colors, radius, spacing, tones } from "@/lib/theme";

const RING_RADII = [44, 66, 88];
const BAR_COUNT = 16;

type RecordingMeterProps = { isRecording: boolean; durationMs: number; level: number };

/** The timer and the input level, with `level` from 0 to 1. */
export function RecordingMeter({ isRecording, durationMs, level }: RecordingMeterProps) {
  const { t } = useTranslation();
  const color = isRecording ? tones.danger.icon : colors.brand;
  return (
    <View style={styles.meter}>
      <View style={styles.rings}>
        <View style={[styles.disc, isRecording && styles.recordingDisc]}>
          <Icon name="mic" size={34} color={color} />
        </View>
        <Rings color={color} radii={RING_RADII} opacity={0.35} />
      </View>
      <View role="timer" style={styles.time}>
        <Text variant="display" tabular>
          {formatAudioTime(durationMs)}
        </Text>
        <Text tone="secondary" tabular>{`/ ${formatAudioTime(MAX_RECORDING_MS)}`}</Text>
      </View>
      <View accessible role="img" aria-label={t("handbook.voice.level")} style={styles.bars}>
        {Array.from({ length: BAR_COUNT }, (_, index) => (
          <View key={index} style={[styles.bar, index < level * BAR_COUNT && styles.activeBar]} />
        ))}
      </View>
      <Text tone="secondary" align="center">
        {t("handbook.voice.tip")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  rings: { width: 176, height: 176, alignItems: "center", justifyContent: "center" },
  disc: {
    width: 88,
    height: 88,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: colors.card,
  },
  recordingDisc: { backgroundColor: tones.danger.background },
  time: { flexDirection: "row", alignItems: "baseline", gap: spacing.sm },
  bars: { flexDirection: "row", gap: spacing.xs },
  bar: { width: 6, height: 20, borderRadius: radius.full, backgroundColor: colors.outline },
  activeBar: { backgroundColor: tones.success.icon },
});
