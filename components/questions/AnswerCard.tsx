import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Markdown } from "@/components/handbook/Markdown";
import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import { IconText } from "@/components/ui/IconText";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { formatDayWithOptionalYear } from "@/lib/format";
import type { Question, Quotation } from "@/lib/questions/types";
import { colors, spacing } from "@/lib/theme";
import { toWallClock } from "@/lib/time-zone";

type AnswerCardProps = {
  question: Question;
  quotation: Quotation;
  timeZone: string;
  onOpenProcedure: (procedureId: string, language: string) => void;
};

export function AnswerCard({ question, quotation, timeZone, onOpenProcedure }: AnswerCardProps) {
  const { t, i18n } = useTranslation();
  const { source } = quotation;
  const updatedDay = toWallClock(quotation.updatedAt, timeZone).day;
  const askedDay = toWallClock(question.createdAt, timeZone).day;

  return (
    <Card padding="none">
      <View style={styles.body}>
        <Text variant="overline" tone="success">
          {t("questions.answer.heading")}
        </Text>
        {question.quotationState === "changed" && (
          <Banner message={t("questions.answer.changed")} />
        )}
        {source !== "handbook" && (
          // In the question's language, which can differ from the app's.
          <Banner
            tone="accent"
            icon="globe"
            message={t(`questions.answer.${source}`, { lng: question.language })}
          />
        )}
        {quotation.blocks.map(({ markdown, stepNumber, isHighlighted }, index) => (
          <View
            key={index}
            accessible={isHighlighted}
            accessibilityHint={isHighlighted ? t("questions.answer.matchingStep") : undefined}
          >
            <Markdown markdown={markdown} stepNumber={stepNumber} highlighted={isHighlighted} />
          </View>
        ))}
        {!quotation.isWholeProcedure && (
          <IconText icon="info">{t("questions.answer.partOfProcedure")}</IconText>
        )}
      </View>
      <Divider />
      <View style={styles.citation}>
        <ListRow
          icon="book-open"
          iconTone="accent"
          title={quotation.title}
          subtitle={t("questions.answer.updated", {
            date: formatDayWithOptionalYear(updatedDay, askedDay, i18n.language, "short"),
          })}
          onPress={() => onOpenProcedure(quotation.procedureId, quotation.language)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.md },
  citation: { backgroundColor: colors.inset },
});
