import type { ReactNode } from "react";
import {
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewProps,
  type ViewStyle,
} from "react-native";

import { colors, radius, shadows, sizes, spacing, type Tone, tones } from "@/lib/theme";

import { Icon } from "./Icon";
import { Rings } from "./Rings";

export type CardTone = Tone | "brand";

const CARD_TONES = {
  ...tones,
  neutral: { ...tones.neutral, icon: colors.control },
  brand: { background: colors.brand, border: colors.brand, icon: colors.onBrand },
};

const RING_RADII = [44, 84, 124, 164];

type CardProps = Pick<
  ViewProps,
  "accessibilityLabel" | "accessibilityHint" | "onLayout" | "testID"
> & {
  children: ReactNode;
  tone?: CardTone;
  /** The tone of a bar along the left edge. */
  statusBar?: CardTone;
  /** Draws the ring motif and takes the larger radius of a status card. */
  rings?: boolean;
  padding?: keyof typeof PADDINGS;
  onPress?: () => void;
  chevron?: boolean;
  /** A control at the right edge, outside the card's own press target. */
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
};

const PADDINGS = {
  none: { padding: 0 },
  compact: { paddingVertical: spacing.md, paddingHorizontal: spacing.md },
  regular: { padding: spacing.lg },
};

export function Card({
  children,
  tone = "neutral",
  statusBar,
  rings = false,
  padding = "regular",
  onPress,
  chevron = false,
  action,
  style,
  contentStyle,
  onLayout,
  ...bodyProps
}: CardProps) {
  const { background, border, icon } = CARD_TONES[tone];
  const body = (
    <>
      <View style={[styles.content, contentStyle]}>{children}</View>
      {chevron && <Icon name="chevron-right" size={18} color={icon} />}
    </>
  );

  return (
    <View
      onLayout={onLayout}
      style={[
        styles.card,
        { backgroundColor: background, borderColor: border },
        (rings || tone === "brand") && styles.panel,
        style,
      ]}
    >
      {rings && <Rings color={icon} radii={RING_RADII} style={styles.rings} />}
      {statusBar && (
        <View
          style={[
            styles.statusBar,
            { backgroundColor: statusBar === "brand" ? colors.brand : CARD_TONES[statusBar].icon },
          ]}
        />
      )}
      {onPress ? (
        <Pressable
          {...bodyProps}
          role="button"
          onPress={() => onPress()}
          style={({ pressed }) => [styles.body, PADDINGS[padding], pressed && styles.pressed]}
        >
          {body}
        </Pressable>
      ) : (
        <View {...bodyProps} style={[styles.body, PADDINGS[padding]]}>
          {body}
        </View>
      )}
      {action ? (
        <View
          style={[styles.action, { paddingRight: padding === "regular" ? spacing.lg : spacing.xs }]}
        >
          {action}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: shadows.card,
    overflow: "hidden",
  },
  panel: { borderRadius: radius.panel },
  rings: { top: -138, right: -126 },
  statusBar: { width: sizes.statusBar },
  body: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  content: { flex: 1 },
  action: { justifyContent: "center" },
  pressed: { backgroundColor: colors.pressed },
});
