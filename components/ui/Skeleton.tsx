import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { type DimensionValue, StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { colors, radius, sizes, spacing } from "@/lib/theme";

import { Card } from "./Card";
import { RowGroup } from "./RowGroup";

const PULSE_DURATION_MS = 900;

type SkeletonProps = {
  /**
   * "list" is a group of rows, "cards" is separate cards, "detail" is a status card above rows, and
   * "thread" is rows without a card.
   */
  shape?: "list" | "cards" | "detail" | "thread";
  count?: number;
  /** Adds the screen gutter, inside a `Screen` that has none. */
  padded?: boolean;
};

export function Skeleton({ shape = "list", count = 4, padded = false }: SkeletonProps) {
  const { t } = useTranslation();
  const pulseOpacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: pulseOpacity.get() }));
  useEffect(() => {
    pulseOpacity.set(withRepeat(withTiming(0.6, { duration: PULSE_DURATION_MS }), -1, true));
  }, [pulseOpacity]);
  const RowContainer = shape === "thread" ? View : RowGroup;
  const indexes = Array.from({ length: count }, (_, index) => index);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[styles.container, padded && styles.padded, pulseStyle]}
    >
      {shape === "detail" && <View style={styles.panel} />}
      {shape === "cards" ? (
        indexes.map((index) => (
          <Card key={index}>
            <TextLines index={index} />
          </Card>
        ))
      ) : (
        <RowContainer>
          {indexes.map((index) => (
            <View key={index} style={styles.row}>
              <View style={styles.avatar} />
              <View style={styles.rowText}>
                <TextLines index={index} />
              </View>
            </View>
          ))}
        </RowContainer>
      )}
    </Animated.View>
  );
}

function TextLines({ index }: { index: number }) {
  const titleWidth: DimensionValue = `${50 + ((index * 17) % 30)}%`;
  return (
    <View style={styles.lines}>
      <View style={[styles.line, { width: titleWidth }]} />
      <View style={[styles.line, styles.secondLine]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  padded: { paddingHorizontal: spacing.gutter },
  panel: { height: 96, borderRadius: radius.panel, backgroundColor: colors.track },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.md },
  avatar: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radius.full,
    backgroundColor: colors.divider,
  },
  rowText: { flex: 1 },
  lines: { gap: spacing.sm },
  line: { height: 14, borderRadius: radius.full, backgroundColor: colors.divider },
  secondLine: { width: "35%", height: 10 },
});
