import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { colors } from "@/lib/theme";

/** For a brand-colored background. */
export function BrandMark() {
  return (
    <View aria-hidden>
      <Svg
        width={64}
        height={64}
        viewBox="0 0 64 64"
        fill="none"
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M56.5 20.6A27 27 0 1 0 56.5 43.4" stroke={colors.onBrand} />
        <Path d="M21.5 32.5l8.5 8.5L46 23.5" stroke={colors.successOnBrand} />
      </Svg>
    </View>
  );
}
