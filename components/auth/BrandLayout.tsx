import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BrandMark } from "@/components/ui/BrandMark";
import { Rings } from "@/components/ui/Rings";
import { Text } from "@/components/ui/Text";
import { colors, radius, sizes, spacing } from "@/lib/theme";

/** Leaves the button under the focused field visible above the keyboard. */
const KEYBOARD_OFFSET = sizes.button + spacing.xxl * 2;

/** The navy backdrop of the sign-in steps, with their form on a white panel. */
export function BrandLayout({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      bounces={false}
      style={styles.screen}
      contentContainerStyle={styles.content}
    >
      <StatusBar style="light" />
      <View style={[styles.introduction, { paddingTop: insets.top + spacing.xl }]}>
        <Rings color={colors.onBrand} radii={[44, 84, 124, 164]} style={styles.rings} />
        <BrandMark />
        <Text role="heading" variant="display" tone="inverse" style={styles.name}>
          Crewmark
        </Text>
        <Text variant="heading" weight="regular" tone="inverseSecondary">
          {t("auth.tagline")}
        </Text>
      </View>
      <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.brand },
  content: { flexGrow: 1 },
  introduction: {
    flexGrow: 1,
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.xl,
    overflow: "hidden",
  },
  rings: { top: -54, right: -104 },
  name: { marginTop: spacing.lg },
  panel: {
    gap: spacing.md,
    padding: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
});
