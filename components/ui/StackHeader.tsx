import { NavigationContext } from "@react-navigation/native";
import { type ReactNode, useContext } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { sizes } from "@/lib/theme";

import { HeaderBar } from "./HeaderBar";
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
    <HeaderBar right={right}>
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
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, minHeight: sizes.touchTarget, justifyContent: "center" },
});
