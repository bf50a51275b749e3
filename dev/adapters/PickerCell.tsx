import { Pressable, StyleSheet, Text, View } from "react-native";

import { colors, fonts, opacity, radius, sizes, typography } from "@/lib/theme";

type PickerCellProps = {
  label: string;
  testID: string;
  columnCount: number;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
};

export function PickerCell({
  label,
  testID,
  columnCount,
  isSelected,
  isDisabled,
  onPress,
}: PickerCellProps) {
  return (
    <Pressable
      role="button"
      testID={testID}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.cell,
        { width: `${Math.floor(10_000 / columnCount) / 100}%` },
        isDisabled && styles.disabled,
      ]}
    >
      <View style={[styles.circle, isSelected && styles.selectedCircle]}>
        <Text style={[styles.label, isSelected && styles.selectedLabel]}>{label}</Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: { height: sizes.touchTarget, alignItems: "center", justifyContent: "center" },
  disabled: { opacity: opacity.disabled },
  circle: {
    width: 38,
    height: 38,
    borderRadius: radius.full,
    alignItems: "center",
    justifyContent: "center",
  },
  selectedCircle: { backgroundColor: colors.accent },
  label: { ...typography.rowTitle, fontFamily: fonts.regular, color: colors.text },
  selectedLabel: { fontFamily: fonts.semibold, color: colors.onBrand },
});
