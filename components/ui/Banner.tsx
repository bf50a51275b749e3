import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { useAnnouncement } from "@/hooks/use-announcement";
import { opacity, radius, sizes, spacing, type Tone, tones } from "@/lib/theme";

import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: "info",
  accent: "info",
  success: "check-circle",
  warning: "alert-triangle",
  danger: "alert-circle",
};

type BannerProps = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Makes the whole banner a button. Use either this or `action`. */
  onPress?: () => void;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
};

export function Banner({
  message,
  title,
  tone = "warning",
  icon,
  onPress,
  action,
  style,
}: BannerProps) {
  const isAlert = tone === "danger" && !onPress;
  useAnnouncement(isAlert ? message : undefined);
  const bannerStyle = [
    styles.banner,
    { backgroundColor: tones[tone].badge, borderColor: tones[tone].border },
    style,
  ];
  const content = (
    <View style={styles.content}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size={18} tone={tone} />
      <View style={styles.texts}>
        {title ? (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text
          variant={title ? "metadata" : "label"}
          weight={title ? "regular" : "medium"}
          tone={tone}
        >
          {message}
        </Text>
      </View>
      {onPress && <Icon name="chevron-right" size={18} tone={tone} />}
    </View>
  );

  if (onPress) {
    return (
      <Pressable
        role="button"
        onPress={() => onPress()}
        style={({ pressed }) => [bannerStyle, pressed && styles.pressed]}
      >
        {content}
      </Pressable>
    );
  }
  return (
    <View role={isAlert ? "alert" : undefined} style={bannerStyle}>
      {content}
      {action && <Button {...action} variant="link" size="small" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    minHeight: sizes.touchTarget,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 220,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md - 1,
  },
  // Wrapped under the message, the touch target overlaps the padding between them.
  action: { marginVertical: -spacing.xs },
  texts: { flex: 1 },
  pressed: { opacity: opacity.pressed },
});
