import { StyleSheet, View } from "react-native";

import { getInitials } from "@/lib/format";
import { avatarColors, colors, radius, type TextVariant, tones } from "@/lib/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const SIZES = {
  small: { diameter: 32, variant: "caption" },
  medium: { diameter: 40, variant: "label" },
  large: { diameter: 48, variant: "rowTitle" },
  extraLarge: { diameter: 72, variant: "title" },
} satisfies Record<string, { diameter: number; variant: TextVariant }>;

const BRAND_COLORS = { background: colors.brand, text: colors.onBrand };
const ICON_COLORS = { background: tones.neutral.badge, text: tones.neutral.text };

function getNameColors(name: string) {
  const hash = Array.from(name).reduce(
    (sum, character) => (sum * 37 + character.charCodeAt(0)) % 65_521,
    0,
  );
  return avatarColors[hash % avatarColors.length] ?? avatarColors[0];
}

type AvatarProps = {
  name?: string;
  /** Replaces the initials, for a role, robot or piece of equipment. */
  icon?: IconName;
  size?: keyof typeof SIZES;
  /** Navy, for the signed-in user. */
  brand?: boolean;
};

export function Avatar({ name = "", icon, size = "small", brand = false }: AvatarProps) {
  const { diameter, variant } = SIZES[size];
  const defaultColors = icon ? ICON_COLORS : getNameColors(name);
  const { background, text } = brand ? BRAND_COLORS : defaultColors;
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: diameter, height: diameter, backgroundColor: background }]}
    >
      {icon ? (
        <Icon name={icon} size={diameter / 2} color={text} />
      ) : (
        <Text variant={variant} weight="bold" maxFontSizeMultiplier={1} style={{ color: text }}>
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: "center", justifyContent: "center", borderRadius: radius.full },
});
