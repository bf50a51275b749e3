import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/lib/theme";

/** Insets a warning or an error under the row that it concerns, inside a `RowGroup`. */
export function RowNotice({ children }: { children: ReactNode }) {
  return <View style={styles.notice}>{children}</View>;
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
