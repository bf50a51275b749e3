import { useTranslation } from "react-i18next";

import { useTimeFormatter } from "@/hooks/questions/use-time-formatter";
import { useRecordTranslation } from "@/hooks/translation/use-record-translation";
import type { Question } from "@/lib/questions/types";

import { MessageCard } from "./MessageCard";

export function ReplyCard({ question }: { question: Question }) {
  const { t } = useTranslation();
  const formatInstant = useTimeFormatter();
  const { id, reply, repliedAt, repliedByName } = question;
  const translation = useRecordTranslation({ kind: "reply", id, content: reply ?? "" });
  if (!reply || !repliedAt || !repliedByName) return null;
  return (
    <MessageCard
      heading={t("questions.reply.heading")}
      authorName={repliedByName}
      time={formatInstant(repliedAt)}
      text={reply}
      translation={translation}
    />
  );
}
