import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { addDays } from "@/lib/business-day";
import { formatDayRange } from "@/lib/format";
import { spacing } from "@/lib/theme";

/** A week is named by its Monday, as `YYYY-MM-DD`. */
type WeekStepperProps = { value: string; currentWeek: string; onChange: (monday: string) => void };

export function WeekStepper({ value, currentWeek, onChange }: WeekStepperProps) {
  const { t, i18n } = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={t("shifts.myHours.previousWeek")}
        onPress={() => onChange(addDays(value, -7))}
      />
      <Text aria-live="polite" variant="label" align="center" style={styles.range}>
        {formatDayRange(value, addDays(value, 6), i18n.language)}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t("shifts.myHours.nextWeek")}
        disabled={value >= currentWeek}
        onPress={() => onChange(addDays(value, 7))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  range: { flex: 1 },
});
