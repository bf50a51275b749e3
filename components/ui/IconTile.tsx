import { StyleSheet, View } from "react-native";

import { colors, radius, sizes, type Tone, tones } from "@/lib/theme";

import { Icon, type IconName } from "./Icon";

export type IconTileTone = Tone | "brand";

type IconTileProps = { icon: IconName; tone?: IconTileTone; size?: number };

export function IconTile({ icon, tone = "neutral", size = sizes.iconTile }: IconTileProps) {
  const backgroundColor = tone === "brand" ? colors.tint : tones[tone].badge;
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={size / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", borderRadius: radius.tile },
});
