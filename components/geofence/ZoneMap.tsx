import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAdapters } from "@/lib/adapters/context";
import type { Coordinates } from "@/lib/adapters/types";
import { evaluatePosition, type MeasuredPosition } from "@/lib/geofence";
import { colors, radius } from "@/lib/theme";

import { GeofenceDiagram } from "./GeofenceDiagram";

const MAP_HEIGHT = 220;

type ZoneMapProps = {
  pin: Coordinates | null;
  radiusM: number;
  /** The device's last position, which only the diagram draws. */
  position?: MeasuredPosition | null;
  onPinChange?: (pin: Coordinates) => void;
};

/** The map, or the geofence diagram in a build that has no map. */
export function ZoneMap({ pin, radiusM, position, onPinChange }: ZoneMapProps) {
  const { t } = useTranslation();
  const { MapView } = useAdapters();
  if (!MapView) {
    const reading = pin && position ? evaluatePosition({ ...pin, radiusM }, position) : null;
    return <GeofenceDiagram radiusM={radiusM} reading={reading} height={MAP_HEIGHT} />;
  }
  return (
    <View style={styles.frame}>
      <MapView
        pin={pin}
        radiusM={radiusM}
        onPinChange={onPinChange}
        accessibilityLabel={t("geofence.map")}
        style={styles.map}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.panel,
    overflow: "hidden",
  },
  map: { height: MAP_HEIGHT },
});
