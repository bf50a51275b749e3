import Feather from "@expo/vector-icons/Feather";
import type { ComponentProps } from "react";

import { textColors, type TextTone } from "@/lib/theme";

export type IconName = ComponentProps<typeof Feather>["name"];

type IconProps = {
  name: IconName;
  size?: number;
  tone?: TextTone;
  /** A theme color; overrides `tone`. */
  color?: string;
};

/** Decorative: the control or the text beside it carries the label. */
export function Icon({ name, size = 20, tone = "secondary", color }: IconProps) {
  return <Feather aria-hidden name={name} size={size} color={color ?? textColors[tone]} />;
}
