import { StyleSheet, View } from "react-native";

import { Button, type ButtonProps } from "@/components/ui/Button";
import { spacing } from "@/lib/theme";

/** Buttons side by side. They stack when their labels do not fit. */
export function ButtonRow({ buttons }: { buttons: (ButtonProps | false)[] }) {
  return (
    <View style={styles.row}>
      {buttons.map(
        (button) => button && <Button key={button.label} {...button} style={styles.button} />,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1 },
});
