import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { colors, tones } from "@/lib/theme";

type BrandMarkProps = { size?: number; background?: "brand" | "light" };

export function BrandMark({ size = 64, background = "brand" }: BrandMarkProps) {
  const isOnBrand = background === "brand";
  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 64 64"
        fill="none"
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path
          d="M56.5 20.6A27 27 0 1 0 56.5 43.4"
          stroke={isOnBrand ? colors.onBrand : colors.brand}
        />
        <Path
          d="M21.5 32.5l8.5 8.5L46 23.5"
          stroke={isOnBrand ? colors.successOnBrand : tones.success.icon}
        />
      </Svg>
    </View>
  );
}
