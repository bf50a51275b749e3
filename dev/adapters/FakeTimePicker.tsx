import { StyleSheet, Text, View } from "react-native";

import type { DateTimePickerProps } from "@/lib/adapters/types";
import { colors, spacing, typography } from "@/lib/theme";

import { PickerCell } from "./PickerCell";

function listTwoDigitValues(count: number, step: number): string[] {
  return Array.from({ length: count }, (_, index) => String(index * step).padStart(2, "0"));
}

const HOURS = listTwoDigitValues(24, 1);
const MINUTES = listTwoDigitValues(12, 5);

export function FakeTimePicker({ value, onChange }: DateTimePickerProps) {
  const [selectedHour, selectedMinute] = value.split(":");
  return (
    <View style={styles.picker}>
      <Text style={styles.value}>{value}</Text>
      <View style={styles.row}>
        <View style={[styles.grid, styles.hours]}>
          {HOURS.map((hour) => (
            <PickerCell
              key={hour}
              label={hour}
              testID={`hour-${hour}`}
              columnCount={4}
              isSelected={hour === selectedHour}
              onPress={() => onChange(`${hour}:${selectedMinute}`)}
            />
          ))}
        </View>
        <View style={styles.grid}>
          {MINUTES.map((minute) => (
            <PickerCell
              key={minute}
              label={`:${minute}`}
              testID={`minute-${minute}`}
              columnCount={2}
              isSelected={minute === selectedMinute}
              onPress={() => onChange(`${selectedHour}:${minute}`)}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: "stretch", gap: spacing.sm },
  value: { ...typography.display, textAlign: "center", color: colors.text },
  row: { flexDirection: "row" },
  grid: { flex: 1, flexDirection: "row", flexWrap: "wrap" },
  hours: { flex: 2, borderRightWidth: 1, borderColor: colors.divider },
});
