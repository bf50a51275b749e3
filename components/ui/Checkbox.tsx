import { Pressable, StyleSheet, View } from "react-native";

import { colors, radius, sizes, tones } from "@/lib/theme";

import { Icon } from "./Icon";

type CheckboxIndicatorProps = { checked: boolean; shape?: "square" | "circle" };

/** The drawing only, for a row that is itself the control. */
export function CheckboxIndicator({ checked, shape = "square" }: CheckboxIndicatorProps) {
  return (
    <View style={[styles.box, shape === "circle" && styles.circle, checked && styles.checked]}>
      {checked && <Icon name="check" size={18} tone="inverse" />}
    </View>
  );
}

type CheckboxProps = CheckboxIndicatorProps & {
  /** Read by screen readers. */
  label: string;
  onChange: (checked: boolean) => void;
};

export function Checkbox({ checked, shape, label, onChange }: CheckboxProps) {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <CheckboxIndicator checked={checked} shape={shape} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
  },
  pressed: { backgroundColor: colors.pressed },
  box: {
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: colors.control,
    borderRadius: radius.tile,
  },
  circle: { borderRadius: radius.full },
  checked: { backgroundColor: tones.success.icon, borderColor: tones.success.icon },
});
