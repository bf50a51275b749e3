import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Circle, Line } from "react-native-svg";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { formatDistance } from "@/lib/format";
import type { GeofenceReading } from "@/lib/geofence";
import { type DiagramLayout, getDiagramLayout } from "@/lib/geofence-diagram";
import { colors, radius, spacing, typography } from "@/lib/theme";

const RING_COUNT = 12;
const RING_SPACING_RATIO = 0.45;
const PIN_SIZE = 30;
const DOT_SIZE = 18;
const LABEL_WIDTH = 160;

type GeofenceDiagramProps = { radiusM: number; reading: GeofenceReading | null; height: number };

/** The zone around the pin, north up, and the device's position with its accuracy. */
export function GeofenceDiagram({ radiusM, reading, height }: GeofenceDiagramProps) {
  const { t, i18n } = useTranslation();
  const screenWidth = useWindowDimensions().width;
  const [width, setWidth] = useState(screenWidth - 2 * spacing.gutter);
  const layout = getDiagramLayout({ width, height }, radiusM, reading);
  const { center, zoneRadius, position } = layout;
  const zoneText = t("geofence.zone", { radius: formatDistance(radiusM, i18n.language) });
  const color = reading?.result === "allowed" ? colors.successOnBrand : colors.warningOnBrand;
  const isPositionBelow = position !== null && position.y - center.y > zoneRadius * 0.7;
  const labelTop = isPositionBelow
    ? center.y - zoneRadius - spacing.xs - typography.caption.lineHeight
    : center.y + zoneRadius + spacing.xs;

  return (
    <View
      accessible
      role="img"
      aria-label={zoneText}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.panel, { height }]}
    >
      <Svg width={width} height={height} style={styles.drawing}>
        <Zone {...layout} />
        <PositionTrace {...layout} color={color} />
      </Svg>
      <View style={[styles.pin, { left: center.x - PIN_SIZE / 2, top: center.y - PIN_SIZE / 2 }]}>
        <Icon name="home" size={16} tone="brand" />
      </View>
      {position && (
        <View
          style={[
            styles.dot,
            { left: position.x - DOT_SIZE / 2, top: position.y - DOT_SIZE / 2 },
            { backgroundColor: color },
          ]}
        />
      )}
      <Text
        variant="caption"
        weight="semibold"
        tone="inverseSecondary"
        align="center"
        style={[styles.label, { left: center.x - LABEL_WIDTH / 2, top: labelTop }]}
      >
        {zoneText}
      </Text>
    </View>
  );
}

function Zone({ center, zoneRadius }: DiagramLayout) {
  const circleProps = { cx: center.x, cy: center.y, stroke: colors.onBrand };
  return (
    <>
      {Array.from({ length: RING_COUNT }, (_, index) => (
        <Circle
          key={index}
          {...circleProps}
          r={zoneRadius * (1 + (index + 1) * RING_SPACING_RATIO)}
          fill="none"
          strokeOpacity={0.08}
        />
      ))}
      <Circle
        {...circleProps}
        r={zoneRadius}
        fill={colors.onBrand}
        fillOpacity={0.09}
        strokeOpacity={0.75}
        strokeWidth={1.5}
      />
    </>
  );
}

function PositionTrace({ center, position, color }: DiagramLayout & { color: string }) {
  if (!position) return null;
  return (
    <>
      <Circle
        cx={position.x}
        cy={position.y}
        r={position.haloRadius}
        fill={color}
        fillOpacity={0.22}
      />
      <Line
        x1={center.x}
        y1={center.y}
        x2={position.x}
        y2={position.y}
        stroke={color}
        strokeWidth={2}
        strokeDasharray="2 6"
        strokeLinecap="round"
      />
    </>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radius.panel, backgroundColor: colors.brand, overflow: "hidden" },
  drawing: { position: "absolute" },
  pin: {
    position: "absolute",
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: colors.card,
  },
  dot: {
    position: "absolute",
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radius.full,
    borderWidth: 3,
    borderColor: colors.onBrand,
  },
  label: { position: "absolute", width: LABEL_WIDTH },
});
