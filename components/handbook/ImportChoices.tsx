import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { useDocumentPicker } from "@/hooks/handbook/use-document-picker";
import { spacing } from "@/lib/theme";

/** The two alternatives to typing a new procedure. */
export function ImportChoices({ language }: { language: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openRecorder = () => navigation.navigate("VoiceNote", { language });
  const pickDocument = useDocumentPicker((file) =>
    navigation.navigate("DocumentImport", { file, language }),
  );
  const choices = [
    { name: "voice", icon: "mic", onPress: openRecorder },
    { name: "document", icon: "upload", onPress: pickDocument },
  ] as const;

  return (
    <View style={styles.row}>
      {choices.map(({ name, icon, onPress }) => (
        <Card
          key={name}
          padding="compact"
          onPress={onPress}
          style={styles.card}
          contentStyle={styles.content}
        >
          <IconTile icon={icon} tone="accent" />
          <View>
            <Text variant="label">{t(`handbook.${name}.start`)}</Text>
            <Text variant="caption" tone="secondary">
              {t(`handbook.${name}.startHint`)}
            </Text>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  card: { flex: 1 },
  content: { alignSelf: "flex-start", gap: spacing.sm },
});
