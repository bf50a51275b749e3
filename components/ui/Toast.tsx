import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { useEntranceOffset } from "@/hooks/use-entrance-offset";
import { colors, radius, shadows, sizes, spacing, tones } from "@/lib/theme";

import { Button } from "./Button";
import { Icon } from "./Icon";
import { Text } from "./Text";

const KINDS = {
  success: { icon: "check-circle", iconColor: colors.successOnBrand, backgroundColor: colors.text },
  info: { icon: "info", iconColor: colors.onBrand, backgroundColor: colors.text },
  error: { icon: "alert-circle", iconColor: colors.onBrand, backgroundColor: tones.danger.text },
} as const;

export type ToastProps = {
  kind: keyof typeof KINDS;
  message: string;
  action?: { label: string; onPress: () => void };
};

export function Toast({ kind, message, action }: ToastProps) {
  const { icon, iconColor, backgroundColor } = KINDS[kind];
  const offset = useEntranceOffset(spacing.lg);
  const entranceStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return (
    // Without an action, taps reach the content under the toast.
    <Animated.View
      role="alert"
      style={[
        styles.toast,
        { backgroundColor, pointerEvents: action ? "auto" : "none" },
        entranceStyle,
      ]}
    >
      <View style={styles.content}>
        <Icon name={icon} color={iconColor} />
        <Text variant="label" weight="medium" tone="inverse" style={styles.message}>
          {message}
        </Text>
      </View>
      {action && <Button {...action} variant="inverse" size="small" />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: sizes.button,
    padding: spacing.xs + 2,
    borderRadius: radius.panel,
    boxShadow: shadows.floating,
  },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.sm,
  },
  message: { flex: 1 },
});
