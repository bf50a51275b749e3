import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import Svg, { Circle } from "react-native-svg";

type RingsProps = {
  color: string;
  /** From the innermost ring outward. */
  radii: readonly number[];
  /** The innermost ring's opacity; the others fade outward. */
  opacity?: number;
  style?: StyleProp<ViewStyle>;
};

/** The geofence motif. It is absolutely positioned: centered by its parent, or placed by `style`. */
export function Rings({ color, radii, opacity = 0.2, style }: RingsProps) {
  const center = Math.max(...radii) + 1;
  return (
    <View aria-hidden style={[styles.rings, style]}>
      <Svg width={center * 2} height={center * 2}>
        {radii.map((ringRadius, index) => (
          <Circle
            key={ringRadius}
            cx={center}
            cy={center}
            r={ringRadius}
            fill="none"
            stroke={color}
            strokeOpacity={opacity * (1 - index / (radii.length + 0.5))}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  rings: { position: "absolute", pointerEvents: "none" },
});
