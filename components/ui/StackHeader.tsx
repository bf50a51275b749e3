import { NavigationContext } from "@react-navigation/native";
import { type ReactNode, useContext } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "@/lib/theme";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

type StackHeaderProps = {
  title: string;
  subtitle?: string;
  /** Defaults to going back in the navigator. Null hides the button. */
  onBack?: (() => void) | null;
  right?: ReactNode;
};

export function StackHeader({ title, subtitle, onBack, right }: StackHeaderProps) {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);
  return (
    <View style={styles.header}>
      {onBack !== null && (
        <IconButton
          icon="chevron-left"
          label={t("common.back")}
          onPress={onBack ?? (() => navigation?.goBack())}
        />
      )}
      <View style={styles.titles}>
        <Text role="heading" variant="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {right ? <View style={styles.actions}>{right}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  titles: { flex: 1, minHeight: sizes.touchTarget, justifyContent: "center" },
  actions: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
});
