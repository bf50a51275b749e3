import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { type Language, LANGUAGE_NAMES, LANGUAGES } from "@/lib/i18n";
import { spacing } from "@/lib/theme";

type LanguageChipsProps = {
  value: string;
  onChange: (language: Language) => void;
  style?: StyleProp<ViewStyle>;
};

export function LanguageChips({ value, onChange, style }: LanguageChipsProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t("auth.language")} style={[styles.chips, style]}>
      {LANGUAGES.map((language) => (
        <Chip
          key={language}
          role="radio"
          label={LANGUAGE_NAMES[language]}
          selected={language === value}
          onPress={() => onChange(language)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: "row", gap: spacing.sm } });
