import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radius, spacing, type Tone, tones } from "@/lib/theme";

import { Button, type ButtonProps } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Rings } from "./Rings";
import { Text } from "./Text";

const RING_RADII = { regular: [40, 61, 82], compact: [28, 40, 52] } as const;

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
  /** Smaller, for a section of a screen or a sheet. */
  compact?: boolean;
  children?: ReactNode;
};

export function EmptyState({
  icon,
  title,
  message,
  tone = "neutral",
  action,
  compact = false,
  children,
}: EmptyStateProps) {
  const radii = RING_RADII[compact ? "compact" : "regular"];
  const [innerRadius, , outerRadius] = radii;
  const color = tone === "neutral" ? colors.brand : tones[tone].icon;

  return (
    <View style={[styles.container, !compact && styles.fill]}>
      <View style={[styles.center, { width: outerRadius * 2, height: outerRadius * 2 }]}>
        <View
          style={[
            styles.center,
            styles.disc,
            {
              width: innerRadius * 2,
              height: innerRadius * 2,
              backgroundColor: tones[tone].background,
            },
          ]}
        >
          <Icon name={icon} size={innerRadius * 0.8} color={color} />
        </View>
        <Rings color={color} radii={radii} opacity={0.35} />
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant={compact ? "rowTitle" : "heading"} align="center">
          {title}
        </Text>
        {message ? (
          <Text tone="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    padding: spacing.lg,
  },
  fill: { flexGrow: 1, paddingBottom: spacing.xxl },
  center: { alignItems: "center", justifyContent: "center" },
  disc: { borderRadius: radius.full },
  action: { marginTop: spacing.xs },
  texts: { gap: spacing.xs, maxWidth: 330 },
});
