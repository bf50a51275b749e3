import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from "react-native";

import {
  fonts,
  type FontWeight,
  MAX_FONT_SCALE,
  textColors,
  type TextTone,
  type TextVariant,
  typography,
} from "@/lib/theme";

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  tone?: TextTone;
  /** Overrides the variant's weight. */
  weight?: FontWeight;
  align?: TextStyle["textAlign"];
  /** Digits of equal width, for times and counts. */
  tabular?: boolean;
};

export function Text({
  variant = "body",
  tone = "primary",
  weight,
  align,
  tabular,
  style,
  ...textProps
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        { color: textColors[tone] },
        weight && { fontFamily: fonts[weight] },
        align && { textAlign: align },
        tabular && { fontVariant: ["tabular-nums"] },
        style,
      ]}
    />
  );
}
