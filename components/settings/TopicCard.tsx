import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import type { IconName } from "@/components/ui/Icon";
import { IconTile, type IconTileTone } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/lib/theme";

type TopicCardProps = { icon: IconName; title: string; text: string; tone?: IconTileTone };

export function TopicCard({ icon, title, text, tone = "brand" }: TopicCardProps) {
  return (
    <Card contentStyle={styles.content}>
      <View style={styles.header}>
        <IconTile icon={icon} tone={tone} />
        <Text role="heading" variant="rowTitle" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text tone="secondary">{text}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  title: { flex: 1 },
});
