import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/lib/theme";

export function AskCard({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Card tone="brand" rings chevron onPress={onPress} contentStyle={styles.content}>
      <Icon name="message-circle" size={24} tone="inverse" />
      <View style={styles.texts}>
        <Text variant="heading" tone="inverse">
          {t("handbook.list.ask")}
        </Text>
        <Text variant="metadata" tone="inverseSecondary">
          {t("handbook.list.askHint")}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
});
