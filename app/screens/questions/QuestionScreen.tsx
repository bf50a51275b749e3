import type { StaticScreenProps } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { DetailHeader } from "@/components/navigation/DetailHeader";
import { QueryBoundary } from "@/components/query/QueryBoundary";
import { Exchange } from "@/components/questions/Exchange";
import { InboxQuestionDetails } from "@/components/questions/InboxQuestionDetails";
import { SaveAsProcedureButton } from "@/components/questions/SaveAsProcedureButton";
import { Button } from "@/components/ui/Button";
import { FormTextField } from "@/components/ui/FormTextField";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { useDiscardGuard } from "@/hooks/forms/use-discard-guard";
import { useMarkRecordRead } from "@/hooks/notifications/use-mark-record-read";
import { useQuestion } from "@/hooks/questions/use-questions";
import { useReplyForm } from "@/hooks/questions/use-reply-form";
import { useMembership } from "@/hooks/session/use-membership";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";

export function QuestionScreen({ route }: StaticScreenProps<{ questionId: string }>) {
  const { t } = useTranslation();
  const { isManager, location } = useMembership();
  const query = useQuestion(route.params.questionId);
  const form = useReplyForm(route.params.questionId);
  const { discardSheet } = useDiscardGuard(form.isDirty);
  useRefetchOnFocus(query);
  useMarkRecordRead(route.params.questionId);

  const inboxQuestion = isManager && query.data?.status !== "answered" ? query.data : undefined;
  const isOpen = inboxQuestion?.status === "escalated";
  const canSave = inboxQuestion?.status === "resolved" && !inboxQuestion.savedProcedureId;
  // After another manager has replied first, the typed text stays available to copy.
  const replyField = (isOpen || form.isDirty) && (
    <FormTextField
      multiline
      control={form.control}
      name="text"
      label={isOpen ? t("questions.reply.label") : t("questions.reply.unsent")}
      placeholder={t("questions.reply.placeholder")}
    />
  );
  const footer = isOpen ? (
    <Button
      icon="send"
      label={t("questions.reply.send")}
      loading={form.isSending}
      onPress={form.sendReply}
    />
  ) : (
    inboxQuestion && <SaveAsProcedureButton question={inboxQuestion} />
  );

  return (
    <Screen
      scroll
      onRefresh={query.refetch}
      header={<DetailHeader title={t("questions.detail.title")} subtitle={location.name} />}
      footer={footer}
      footerHint={canSave ? { text: t("questions.reply.saveHint") } : undefined}
    >
      <QueryBoundary query={query} skeleton={<Skeleton shape="detail" />}>
        {(question) =>
          inboxQuestion ? (
            <InboxQuestionDetails question={question} replyField={replyField} />
          ) : (
            <Exchange question={question} />
          )
        }
      </QueryBoundary>
      {discardSheet}
    </Screen>
  );
}
