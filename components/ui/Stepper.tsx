import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { playHaptic } from "@/lib/haptics";
import { spacing } from "@/lib/theme";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

type StepperProps = {
  /** Names the value for screen readers. */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
};

export function Stepper({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  formatValue = String,
}: StepperProps) {
  const { t } = useTranslation();

  function changeValue(difference: number) {
    playHaptic("selection");
    onChange(Math.min(Math.max(value + difference, min), max));
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="minus"
        variant="inset"
        label={t("common.decrease", { label })}
        disabled={value <= min}
        onPress={() => changeValue(-step)}
      />
      <Text aria-live="polite" variant="rowTitle" align="center" tabular style={styles.value}>
        {formatValue(value)}
      </Text>
      <IconButton
        icon="plus"
        variant="inset"
        label={t("common.increase", { label })}
        disabled={value >= max}
        onPress={() => changeValue(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  value: { minWidth: 56 },
});
