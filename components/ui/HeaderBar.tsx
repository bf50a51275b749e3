import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/lib/theme";

/** The row that `StackHeader` and `TabHeader` share. */
export function HeaderBar({ children, right }: { children: ReactNode; right?: ReactNode }) {
  return (
    <View style={[styles.row, styles.bar]}>
      {children}
      {right ? <View style={styles.row}>{right}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  bar: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
