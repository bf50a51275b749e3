import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import { opacity, sizes, spacing, typography } from "@/lib/theme";

import { HeaderBar } from "./HeaderBar";
import { Icon } from "./Icon";
import { Text } from "./Text";

type TabHeaderProps = {
  title: string;
  locationName: string;
  onLocationPress: () => void;
  right?: ReactNode;
};

export function TabHeader({ title, locationName, onLocationPress, right }: TabHeaderProps) {
  const { t } = useTranslation();

  return (
    <HeaderBar right={right}>
      <View style={styles.titles}>
        <Pressable
          role="button"
          aria-label={t("common.switchLocation", { name: locationName })}
          onPress={() => onLocationPress()}
          style={({ pressed }) => [
            styles.location,
            styles.locationButton,
            pressed && styles.pressed,
          ]}
        >
          <Icon name="map-pin" size={12} tone="brand" />
          <Text variant="overline" tone="brand" numberOfLines={1} style={styles.locationName}>
            {locationName}
          </Text>
          <Icon name="chevron-down" size={14} tone="brand" />
        </Pressable>

        <Text role="heading" variant="title" maxFontSizeMultiplier={1.3} style={styles.title}>
          {title}
        </Text>
      </View>
    </HeaderBar>
  );
}

const TARGET_EXTENSION = sizes.touchTarget - typography.overline.lineHeight;

const styles = StyleSheet.create({
  titles: { flex: 1, alignItems: "flex-start" },
  title: { maxWidth: "100%" },
  location: { flexDirection: "row", alignItems: "center", gap: spacing.xs, maxWidth: "100%" },
  // The touch target reaches down over the title.
  locationButton: { paddingBottom: TARGET_EXTENSION, marginBottom: -TARGET_EXTENSION, zIndex: 1 },
  locationName: { flexShrink: 1 },
  pressed: { opacity: opacity.pressed },
});
