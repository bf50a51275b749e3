import { StyleSheet, View } from "react-native";

import { spacing } from "@/lib/theme";

import { Card } from "./Card";
import { Text } from "./Text";

type StatCardProps = { stats: readonly { label: string; value: string | number }[] };

export function StatCard({ stats }: StatCardProps) {
  return (
    <Card tone="brand" rings contentStyle={styles.row}>
      {stats.map(({ label, value }) => (
        <View key={label} accessible style={styles.stat}>
          <Text variant="title" tone="inverse" tabular>
            {value}
          </Text>
          <Text variant="metadata" tone="inverseSecondary">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.lg, rowGap: spacing.sm },
  stat: { flexGrow: 1, flexShrink: 1 },
});
