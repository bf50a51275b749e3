import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs";
import { use } from "react";
import { useTranslation } from "react-i18next";
import { Platform, Pressable, StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { colors, opacity, sizes, spacing } from "@/lib/theme";

const TAB_ICONS = {
  Today: "sun",
  Tasks: "check-square",
  Team: "users",
  Handbook: "book-open",
  FoodSafety: "thermometer",
  More: "menu",
} satisfies Record<string, IconName>;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  return (
    <View
      // iOS has no trait for `tab`: VoiceOver announces tabs only inside a view with this one.
      accessibilityRole={Platform.OS === "ios" ? "tabbar" : "tablist"}
      collapsable={false}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={styles.bar}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof typeof TAB_ICONS;
        const isSelected = index === state.index;
        const tone = isSelected ? "accent" : "placeholder";
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            aria-label={t(`navigation.tabs.${name}`)}
            onPress={() => {
              navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
              navigation.navigate(name);
            }}
            style={({ pressed }) => [
              styles.tab,
              { marginBottom: Math.max(insets.bottom, spacing.xs) },
              pressed && styles.pressed,
            ]}
          >
            <Icon name={TAB_ICONS[name]} size={22} tone={tone} />
            <Text
              variant="caption"
              weight={isSelected ? "bold" : "medium"}
              tone={tone}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {t(`navigation.tabs.${name}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    minHeight: sizes.button,
    alignItems: "center",
    gap: spacing.xs / 2,
    paddingTop: spacing.sm,
  },
  pressed: { opacity: opacity.pressed },
});
