import { useState } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { ActionSheet } from "@/components/ui/ActionSheet";
import { Button } from "@/components/ui/Button";
import { IconText } from "@/components/ui/IconText";
import type { RecordTranslation } from "@/hooks/translation/use-record-translation";
import { spacing } from "@/lib/theme";

type TranslateActionProps = { translation: RecordTranslation; style?: StyleProp<ViewStyle> };

/** "Translate", then "Show original" or Retry. Renders nothing when no language is offered. */
export function TranslateAction({ translation, style }: TranslateActionProps) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const { languages, status } = translation;
  const [firstLanguage] = languages;
  if (!firstLanguage) return null;

  const startTranslating = () =>
    languages.length > 1 ? setIsChoosing(true) : translation.translate(firstLanguage.code);
  const button = {
    original: { label: t("translation.translate"), onPress: startTranslating },
    loading: { label: t("translation.translating"), onPress: startTranslating },
    translated: { label: t("translation.showOriginal"), onPress: translation.showOriginal },
    failed: { label: t("common.retry"), onPress: translation.retry },
  }[status];

  return (
    <View aria-live="polite" collapsable={false} style={[styles.row, style]}>
      <Button
        {...button}
        variant="link"
        size="small"
        icon={status === "failed" ? "refresh-cw" : "globe"}
        loading={status === "loading"}
        style={styles.button}
      />
      {status === "translated" && (
        <View style={styles.note}>
          <IconText>{t("translation.machineTranslation")}</IconText>
        </View>
      )}
      {status === "failed" && (
        <View style={styles.note}>
          <IconText icon="alert-circle" tone="danger">
            {t("translation.failed")}
          </IconText>
        </View>
      )}
      {languages.length > 1 && (
        <ActionSheet
          visible={isChoosing}
          onClose={() => setIsChoosing(false)}
          title={t("translation.translateInto")}
          actions={languages.map(({ code, name }) => ({
            label: name,
            onPress: () => translation.translate(code),
          }))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  // Aligns the icon with the text above it.
  button: { marginLeft: -spacing.md },
  note: { paddingVertical: spacing.sm },
});
