import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { colors, radius, type Tone, tones } from "@/lib/theme";

type ProgressBarProps = {
  value: number;
  max?: number;
  /** Read by screen readers. */
  label: string;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
};

export function ProgressBar({ value, max = 1, label, tone = "success", style }: ProgressBarProps) {
  const percent = max > 0 ? Math.round(Math.min(Math.max(value / max, 0), 1) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: tones[tone].icon }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, minWidth: 72, borderRadius: radius.full, backgroundColor: colors.track },
  fill: { height: "100%", borderRadius: radius.full },
});
