import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Polyline, Rect } from "react-native-svg";

import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { layOutPlot } from "@/lib/food-safety/plot";
import type { Reading } from "@/lib/food-safety/readings";
import { formatDay, formatNumber } from "@/lib/format";
import { formatCelsius, formatLimits, type TemperatureLimits } from "@/lib/temperature";
import { colors, spacing, tones, typography } from "@/lib/theme";

const HEIGHT = 150;
const INSET = 10;
const AXIS_WIDTH = 36;
const MAX_POINT_COUNT = 28;

type TemperatureChartProps = { readings: readonly Reading[]; limits: TemperatureLimits };

/** The latest of `readings`, which come newest first, on a time axis over the allowed band. */
export function TemperatureChart({ readings, limits }: TemperatureChartProps) {
  const { t, i18n } = useTranslation();
  const [width, setWidth] = useState(0);
  const plotted = readings.filter(({ mistake }) => !mistake).slice(0, MAX_POINT_COUNT);
  const [newest, oldest] = [plotted[0], plotted.at(-1)];
  if (!newest || !oldest) return null;

  const samples = plotted.map(({ loggedAt, valueC }) => ({
    position: Date.parse(loggedAt),
    valueC,
  }));
  const size = { width, height: HEIGHT, inset: INSET };
  const { bandTop, bandBottom, points } = layOutPlot(samples, limits, size);
  const valuesC = plotted.map(({ valueC }) => valueC);
  const statistics = {
    lowest: formatCelsius(Math.min(...valuesC), i18n.language),
    highest: formatCelsius(Math.max(...valuesC), i18n.language),
    fails: plotted.filter(({ pass }) => !pass).length,
  };
  // In a thin band, the limits' labels move apart instead of overlapping.
  const labelHeight = typography.caption.lineHeight;
  const labelShift = Math.max(0, labelHeight - (bandBottom - bandTop)) / 2;
  const axisLabels = [
    { valueC: limits.maxC, y: bandTop - labelShift },
    { valueC: limits.minC, y: bandBottom + labelShift },
  ];

  return (
    <Card contentStyle={styles.content}>
      <Text variant="overline" tone="secondary">
        {t("foodSafety.chart.title", { count: plotted.length })}
      </Text>
      <View
        accessible
        role="img"
        aria-label={t("foodSafety.chart.label", { limits: formatLimits(limits, i18n.language) })}
        onLayout={({ nativeEvent }) => setWidth(Math.max(nativeEvent.layout.width - AXIS_WIDTH, 0))}
      >
        {axisLabels.map(({ valueC, y }, index) => (
          <Text
            key={index}
            variant="caption"
            tone="success"
            weight="semibold"
            style={[styles.axisLabel, { top: y - labelHeight / 2 }]}
          >
            {formatNumber(valueC, i18n.language)}°
          </Text>
        ))}
        <Svg width={width} height={HEIGHT} style={styles.plot}>
          <Rect
            y={bandTop}
            width={width}
            height={bandBottom - bandTop}
            rx={4}
            fill={tones.success.badge}
          />
          <Polyline
            points={points.flatMap(({ x, y }) => [x, y]).join(" ")}
            fill="none"
            stroke={colors.brand}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
          {points.map(({ x, y }, index) => (
            <Circle
              key={index}
              cx={x}
              cy={y}
              r={plotted[index]?.pass ? 2.5 : 5}
              fill={plotted[index]?.pass ? colors.brand : tones.danger.icon}
            />
          ))}
        </Svg>
        <View style={[styles.row, styles.plot]}>
          {[oldest, newest].map(({ businessDay }, index) => (
            <Text key={index} variant="caption" tone="secondary">
              {formatDay(businessDay, i18n.language, "short")}
            </Text>
          ))}
        </View>
      </View>
      <View style={[styles.row, styles.statistics]}>
        {(["lowest", "highest", "fails"] as const).map((key) => (
          <View key={key} accessible>
            <Text variant="rowTitle" tabular>
              {statistics[key]}
            </Text>
            <Text variant="metadata" tone="secondary">
              {t(`foodSafety.chart.${key}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  axisLabel: { position: "absolute", left: 0 },
  plot: { marginLeft: AXIS_WIDTH },
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", gap: spacing.sm },
  statistics: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.divider },
});
