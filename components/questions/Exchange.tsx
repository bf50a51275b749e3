import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ViewProps } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { useToast } from "@/components/ui/ToastProvider";
import { useQuestionActions } from "@/hooks/questions/use-question-actions";
import { useMembership } from "@/hooks/session/use-membership";
import type { Question } from "@/lib/questions/types";
import { spacing } from "@/lib/theme";

import { AnswerCard } from "./AnswerCard";
import { EscalationCard } from "./EscalationCard";
import { QuestionBubble } from "./QuestionBubble";
import { RelatedProcedures } from "./RelatedProcedures";
import { ReplyCard } from "./ReplyCard";

type ExchangeProps = Pick<ViewProps, "onLayout"> & { question: Question };

/** One of the user's own questions, with its answer, escalation or reply. */
export function Exchange({ question, onLayout }: ExchangeProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const { location } = useMembership();
  const { escalate } = useQuestionActions(question.id);
  const openProcedure = (procedureId: string, language = question.language) =>
    navigation.navigate("Procedure", { procedureId, language });

  return (
    <View style={styles.exchange} onLayout={onLayout}>
      <QuestionBubble text={question.text} />
      {question.status === "answered" && (
        <View>
          {question.quotation ? (
            <AnswerCard
              question={question}
              quotation={question.quotation}
              timeZone={location.timezone}
              onOpenProcedure={openProcedure}
            />
          ) : (
            <Banner
              tone="neutral"
              title={t("questions.answer.withdrawnTitle")}
              message={t("questions.answer.withdrawnMessage")}
            />
          )}
          <View style={styles.escalation}>
            <Text variant="metadata" tone="secondary">
              {t("questions.answer.didNotHelp")}
            </Text>
            <Button
              variant="link"
              size="small"
              label={t("questions.answer.sendToManager")}
              loading={escalate.isPending}
              onPress={() =>
                escalate.mutate(undefined, {
                  onError: toast.reportError,
                })
              }
            />
          </View>
        </View>
      )}
      {question.status === "escalated" && (
        <>
          <EscalationCard question={question} />
          <RelatedProcedures procedures={question.relatedProcedures} onOpen={openProcedure} />
        </>
      )}
      {question.status === "resolved" && <ReplyCard question={question} />}
    </View>
  );
}

const styles = StyleSheet.create({
  exchange: { gap: spacing.md },
  escalation: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    marginBottom: -spacing.lg,
    paddingLeft: spacing.xs,
  },
});
