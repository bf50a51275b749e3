import { type ReactNode, type Ref, useState } from "react";
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  type TextStyle,
  View,
  type ViewStyle,
} from "react-native";

import {
  colors,
  inputTypography,
  MAX_FONT_SCALE,
  radius,
  shadows,
  sizes,
  spacing,
  tones,
} from "@/lib/theme";

import { FieldError } from "./FieldError";
import { IconText } from "./IconText";
import { Text } from "./Text";

export type TextFieldProps = Omit<TextInputProps, "style"> & {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** The pill shape of a composer: a multiline one starts at one line and grows. */
  pill?: boolean;
  ref?: Ref<TextInput>;
  style?: StyleProp<ViewStyle>;
  inputStyle?: StyleProp<TextStyle>;
};

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  leading,
  trailing,
  pill,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const { multiline, editable } = inputProps;

  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <Text variant="metadata" weight="semibold" tone="neutral">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.frame,
          pill && styles.pill,
          editable === false && styles.readOnly,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          Boolean(error) && isFocused && styles.invalidFocused,
        ]}
      >
        {leading ? <View style={styles.leading}>{leading}</View> : null}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.placeholder}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            Boolean(leading) && styles.afterLeading,
            pill && styles.pillInput,
            multiline && !pill && styles.multiline,
            inputStyle,
          ]}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {!error && hint ? <IconText>{hint}</IconText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  frame: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  pill: { borderRadius: sizes.touchTarget / 2 },
  readOnly: { backgroundColor: colors.inset },
  focused: { borderColor: colors.accent, boxShadow: shadows.focus },
  invalid: { borderColor: tones.danger.icon },
  invalidFocused: { boxShadow: shadows.invalidFocus },
  leading: { paddingLeft: spacing.md },
  input: {
    ...inputTypography,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.md,
    // The frame draws the focus ring.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  afterLeading: { paddingLeft: spacing.sm },
  pillInput: { minHeight: sizes.touchTarget - 2, maxHeight: 132, paddingVertical: spacing.md - 1 },
  multiline: { minHeight: 88, maxHeight: 220, textAlignVertical: "top" },
});
