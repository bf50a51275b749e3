import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { useTimeFormatter } from "@/hooks/questions/use-time-formatter";
import { useRecordTranslation } from "@/hooks/translation/use-record-translation";
import type { Question } from "@/lib/questions/types";
import type { ReactNode } from "react";

import { MessageCard } from "./MessageCard";
import { RelatedProcedures } from "./RelatedProcedures";
import { ReplyCard } from "./ReplyCard";

type InboxQuestionDetailsProps = { question: Question; replyField: ReactNode };

/** A question as a manager sees it. */
export function InboxQuestionDetails({ question, replyField }: InboxQuestionDetailsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatInstant = useTimeFormatter();
  const { id, text, language } = question;
  const translation = useRecordTranslation({ kind: "question", id, content: text, language });

  return (
    <>
      <MessageCard
        authorName={question.askerName}
        time={formatInstant(question.createdAt)}
        text={text}
        translation={translation}
      />
      {question.quotationState && question.status === "escalated" && (
        <Banner icon="book-open" message={t("questions.detail.didNotHelp")} />
      )}
      <ReplyCard question={question} />
      {replyField}
      <RelatedProcedures
        procedures={question.relatedProcedures}
        onOpen={(procedureId) => navigation.navigate("Procedure", { procedureId })}
      />
    </>
  );
}
