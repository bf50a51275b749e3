import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { colors, spacing } from "@/lib/theme";

type ComposerBannerProps = {
  icon: IconName;
  cancelLabel: string;
  onCancel: () => void;
  children: ReactNode;
};

/** Says that the composer is replying or editing. */
export function ComposerBanner({ icon, cancelLabel, onCancel, children }: ComposerBannerProps) {
  return (
    <View style={styles.banner}>
      <Icon name={icon} size={14} tone="secondary" />
      <View style={styles.content}>{children}</View>
      <IconButton icon="x" variant="plain" label={cancelLabel} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.gutter,
    backgroundColor: colors.inset,
  },
  content: { flex: 1 },
});
