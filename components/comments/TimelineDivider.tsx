import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { colors, spacing, tones } from "@/lib/theme";

export function TimelineDivider({ label, accent }: { label: string; accent?: boolean }) {
  const line = <View style={[styles.line, accent && styles.accentLine]} />;
  return (
    <View style={styles.divider}>
      {line}
      <Text role="heading" variant="overline" tone={accent ? "accent" : "placeholder"}>
        {label}
      </Text>
      {line}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  line: { flex: 1, height: 1, backgroundColor: colors.divider },
  accentLine: { backgroundColor: tones.accent.border },
});
