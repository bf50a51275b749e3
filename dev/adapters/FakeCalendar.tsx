import Feather from "@expo/vector-icons/Feather";
import {
  addMonths,
  eachDayOfInterval,
  endOfISOWeek,
  endOfMonth,
  format,
  getISODay,
  parseISO,
  startOfISOWeek,
  startOfMonth,
} from "date-fns";
import { useState } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";

import type { DateTimePickerProps } from "@/lib/adapters/types";
import { colors, sizes, spacing, typography } from "@/lib/theme";

import { PickerCell } from "./PickerCell";

const MONTH_BUTTONS = [
  { label: "Previous month", icon: "chevron-left", monthCount: -1 },
  { label: "Next month", icon: "chevron-right", monthCount: 1 },
] as const;

export function FakeCalendar({
  value,
  onChange,
  minimumDate,
  maximumDate,
  locale,
}: DateTimePickerProps) {
  const [month, setMonth] = useState(() => startOfMonth(parseISO(value)));
  const weekdays = eachDayOfInterval({ start: startOfISOWeek(month), end: endOfISOWeek(month) });
  const days = eachDayOfInterval({ start: month, end: endOfMonth(month) });

  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        <Text style={styles.title}>
          {month.toLocaleDateString(locale, { month: "long", year: "numeric" })}
        </Text>
        {MONTH_BUTTONS.map(({ label, icon, monthCount }) => (
          <Pressable
            key={icon}
            role="button"
            aria-label={label}
            style={styles.monthButton}
            onPress={() => setMonth(addMonths(month, monthCount))}
          >
            <Feather name={icon} size={22} color={colors.accent} />
          </Pressable>
        ))}
      </View>
      <View style={styles.row}>
        {weekdays.map((day) => (
          <Text key={day.getDay()} style={styles.weekday}>
            {day.toLocaleDateString(locale, { weekday: "short" })}
          </Text>
        ))}
      </View>
      <View style={styles.grid}>
        <View style={{ width: `${(getISODay(month) - 1) * 14.28}%` }} />
        {days.map((day) => {
          const date = format(day, "yyyy-MM-dd");
          return (
            <PickerCell
              key={date}
              label={String(day.getDate())}
              testID={`date-${date}`}
              columnCount={7}
              isSelected={date === value}
              isDisabled={date < (minimumDate ?? date) || date > (maximumDate ?? date)}
              onPress={() => onChange(date)}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: "stretch", gap: spacing.xs },
  row: { flexDirection: "row", alignItems: "center" },
  grid: { flexDirection: "row", flexWrap: "wrap" },
  title: { ...typography.rowTitle, flex: 1, paddingLeft: spacing.sm, color: colors.text },
  monthButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  weekday: {
    ...typography.overline,
    flex: 1,
    letterSpacing: 0,
    textAlign: "center",
    color: colors.textSecondary,
  },
});
