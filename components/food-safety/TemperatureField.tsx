import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";

import { Text } from "@/components/ui/Text";
import { TextField, type TextFieldProps } from "@/components/ui/TextField";
import { MINUS_SIGN } from "@/lib/format";
import { normalizeSign, toggleSign } from "@/lib/temperature";
import { colors, opacity, radius, sizes, spacing, typography } from "@/lib/theme";

const MAX_TEXT_LENGTH = 12;

type TemperatureFieldProps = Omit<TextFieldProps, "leading" | "trailing" | "inputStyle"> & {
  /** The text as typed, sign included. Read it with `parseTemperature` or `temperatureSchema`. */
  value: string;
  onChangeText: (text: string) => void;
  large?: boolean;
};

/** A decimal field with a sign toggle, because the iOS decimal keypad has no minus key. */
export function TemperatureField({ large, onChangeText, ...fieldProps }: TemperatureFieldProps) {
  const { t } = useTranslation();
  const isNegative = fieldProps.value.startsWith(MINUS_SIGN);

  return (
    <TextField
      {...fieldProps}
      inputMode="decimal"
      autoComplete="off"
      maxLength={MAX_TEXT_LENGTH}
      onChangeText={(text) => onChangeText(normalizeSign(text))}
      inputStyle={large && styles.largeInput}
      leading={
        <Pressable
          role="switch"
          aria-label={t("foodSafety.belowZero", { label: fieldProps.label })}
          aria-checked={isNegative}
          onPress={() => onChangeText(toggleSign(fieldProps.value))}
          style={({ pressed }) => [
            styles.toggle,
            !large && styles.compactToggle,
            isNegative && styles.activeToggle,
            pressed && styles.pressed,
          ]}
        >
          <Text variant="label" tone={isNegative ? "inverse" : "neutral"}>
            +/−
          </Text>
        </Pressable>
      }
      trailing={
        <Text variant={large ? "heading" : "body"} tone="secondary" style={styles.unit}>
          °C
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  toggle: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.tile,
    backgroundColor: colors.inset,
  },
  // Cancels the field's leading padding, so that two fields fit side by side.
  compactToggle: { marginLeft: 1 - spacing.md },
  activeToggle: { backgroundColor: colors.brand },
  pressed: { opacity: opacity.pressed },
  largeInput: {
    fontFamily: typography.display.fontFamily,
    fontSize: typography.display.fontSize,
    textAlign: "center",
  },
  unit: { paddingRight: spacing.md },
});
