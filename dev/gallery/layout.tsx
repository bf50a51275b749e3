import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/lib/theme";

export const TONES = ["neutral", "accent", "success", "warning", "danger"] as const;

export function ignorePress() {}

export function Row({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
});
