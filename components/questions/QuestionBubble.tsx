import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { colors, radius, spacing } from "@/lib/theme";

export function QuestionBubble({ text }: { text: string }) {
  return (
    <View style={styles.bubble}>
      <Text tone="inverse" selectable>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: "flex-end",
    maxWidth: "85%",
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm + 2,
    borderRadius: radius.panel,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.brand,
  },
});
