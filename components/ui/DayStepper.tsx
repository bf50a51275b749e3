import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { addDays } from "@/lib/business-day";
import { formatRelativeDay } from "@/lib/format";
import { radius, spacing } from "@/lib/theme";

import { Button } from "./Button";
import { DateTimeDialog } from "./DateTimeDialog";
import { IconButton } from "./IconButton";

/** Days are `YYYY-MM-DD`. */
type DayStepperProps = {
  value: string;
  today: string;
  onChange: (day: string) => void;
  maximumDate?: string;
};

export function DayStepper({ today, ...pickerProps }: DayStepperProps) {
  const { t, i18n } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { value, onChange, maximumDate } = pickerProps;
  const dayText = formatRelativeDay(value, today, i18n.language);

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={t("common.previousDay")}
        onPress={() => onChange(addDays(value, -1))}
      />
      <Button
        variant="secondary"
        size="small"
        icon="calendar"
        label={dayText}
        accessibilityLabel={t("common.chooseDay", { day: dayText })}
        onPress={() => setIsOpen(true)}
        style={styles.day}
      />
      <IconButton
        icon="chevron-right"
        label={t("common.nextDay")}
        disabled={maximumDate !== undefined && value >= maximumDate}
        onPress={() => onChange(addDays(value, 1))}
      />
      <DateTimeDialog
        {...pickerProps}
        mode="date"
        title={t("common.date")}
        visible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  day: { flex: 1, borderRadius: radius.sheet },
});
