import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TranslateAction } from "@/components/translation/TranslateAction";
import { Chip } from "@/components/ui/Chip";
import { IconText } from "@/components/ui/IconText";
import { useDayFormatter } from "@/hooks/handbook/use-day-formatter";
import { useRecordTranslation } from "@/hooks/translation/use-record-translation";
import { formatShortName } from "@/lib/format";
import { type Procedure, selectText } from "@/lib/handbook/procedures";
import { spacing } from "@/lib/theme";

import { ProcedureCard } from "./ProcedureCard";

type ProcedureReaderProps = { procedure: Procedure; initialLanguage?: string };

/** Shows the procedure in the reader's language if it has a current text in it. */
export function ProcedureReader({ procedure, initialLanguage }: ProcedureReaderProps) {
  const { t, i18n } = useTranslation();
  const formatUpdateDay = useDayFormatter();
  const [chosenLanguage, setChosenLanguage] = useState<string>();
  const texts = [procedure, ...procedure.versions.filter((version) => !version.outOfDate)];
  const text = selectText(procedure, chosenLanguage ?? initialLanguage ?? i18n.language);
  const translation = useRecordTranslation({
    kind: "procedure",
    id: procedure.id,
    content: String(procedure.revision),
  });
  // A manager's text is always preferred to the engine's.
  const untranslatedLanguages = translation.languages.filter(({ code }) =>
    texts.every(({ language }) => language !== code),
  );

  function chooseLanguage(language: string) {
    translation.showOriginal();
    setChosenLanguage(language);
  }

  return (
    <>
      {texts.length > 1 && (
        <View role="radiogroup" aria-label={t("handbook.language")} style={styles.languages}>
          {texts.map(({ language, languageName }) => (
            <Chip
              key={language}
              role="radio"
              label={languageName}
              selected={language === text.language && !translation.result}
              onPress={() => chooseLanguage(language)}
            />
          ))}
        </View>
      )}
      <ProcedureCard
        title={translation.result?.title ?? text.title}
        bodyMarkdown={translation.result?.text ?? text.bodyMarkdown}
        details={
          <>
            <IconText icon="clock">
              {`${t("handbook.updated", { date: formatUpdateDay(text.updatedAt) })} · ${formatShortName(text.updatedByName)}`}
            </IconText>
            <TranslateAction
              translation={{ ...translation, languages: untranslatedLanguages }}
              style={styles.translateAction}
            />
          </>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  languages: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  // The button's touch target is taller than its label.
  translateAction: { marginTop: -spacing.xs, marginBottom: -spacing.md },
});
