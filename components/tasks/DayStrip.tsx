import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { formatDay } from "@/lib/format";
import { colors, opacity, radius, sizes, spacing } from "@/lib/theme";

type DayStripProps = { days: string[]; value: string; onChange: (day: string) => void };

export function DayStrip({ days, value, onChange }: DayStripProps) {
  const { i18n } = useTranslation();

  return (
    <View role="radiogroup" style={styles.strip}>
      {days.map((day) => {
        const isSelected = day === value;
        return (
          <Pressable
            key={day}
            role="radio"
            aria-checked={isSelected}
            aria-label={formatDay(day, i18n.language, "long")}
            onPress={() => onChange(day)}
            style={({ pressed }) => [
              styles.day,
              isSelected && styles.selected,
              pressed && styles.pressed,
            ]}
          >
            <Text variant="caption" tone={isSelected ? "inverseSecondary" : "secondary"}>
              {formatDay(day, i18n.language, "weekdayShort")}
            </Text>
            <Text variant="rowTitle" tabular tone={isSelected ? "inverse" : "primary"}>
              {Number(day.slice(-2))}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  day: {
    flex: 1,
    minHeight: sizes.row,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  selected: { backgroundColor: colors.brand },
  pressed: { opacity: opacity.pressed },
});
