import { useState } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

import type { MapViewProps } from "@/lib/adapters/types";
import { colors } from "@/lib/theme";

import {
  DEMO_PIN,
  getMetersPerLongitudeDegree,
  METERS_PER_LATITUDE_DEGREE,
  offsetCoordinates,
} from "./state";
import { MAP_COLORS, StreetMap } from "./StreetMap";

const PIN_PATH = "M0 0C-4-9-13-15-13-25a13 13 0 0 1 26 0C13-15 4-9 0 0z";

/** A drawn map centered on the pin. A tap moves the pin there. */
export function FakeMapView({
  pin,
  radiusM,
  onPinChange,
  accessibilityLabel,
  style,
}: MapViewProps) {
  const [{ width, height }, setSize] = useState({ width: 358, height: 220 });
  const center = pin ?? DEMO_PIN;
  const pixelsPerMeter = Math.min(width, height) / (Math.max(radiusM, 60) * 2.8);
  // The drawing repeats every few kilometers, so that any place on Earth has streets.
  const eastM = ((center.lng - DEMO_PIN.lng) * getMetersPerLongitudeDegree(center.lat)) % 1000;
  const northM = ((center.lat - DEMO_PIN.lat) * METERS_PER_LATITUDE_DEGREE) % 1000;

  function movePin({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) {
    const tapEastM = (locationX - width / 2) / pixelsPerMeter;
    const tapNorthM = (height / 2 - locationY) / pixelsPerMeter;
    onPinChange?.(offsetCoordinates(center, tapEastM, tapNorthM));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.map, style]}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      onStartShouldSetResponder={() => onPinChange !== undefined}
      onResponderRelease={movePin}
    >
      <Svg width={width} height={height} style={styles.drawing}>
        <G transform={`translate(${width / 2} ${height / 2})`}>
          <G transform={`scale(${pixelsPerMeter}) translate(${-eastM} ${northM})`}>
            <StreetMap />
          </G>
          {pin && (
            <>
              <Circle
                r={radiusM * pixelsPerMeter}
                fill={colors.accent}
                fillOpacity={0.14}
                stroke={colors.accent}
                strokeWidth={2}
              />
              <Path d={PIN_PATH} fill={colors.brand} stroke={colors.card} strokeWidth={1.5} />
              <Circle cy={-25} r={5} fill={colors.card} />
            </>
          )}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: "hidden", backgroundColor: MAP_COLORS.land },
  drawing: { position: "absolute", pointerEvents: "none" },
});
