import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useToast } from "@/components/ui/ToastProvider";
import { getFirstName } from "@/lib/format";
import { MAX_REPLY_LENGTH } from "@/lib/questions/types";
import { createRequiredTextSchema } from "@/lib/text-schema";

import { useQuestionActions } from "./use-question-actions";

export function useReplyForm(questionId: string) {
  const { t } = useTranslation();
  const toast = useToast();
  const { reply } = useQuestionActions(questionId);
  const { control, formState, handleSubmit, reset } = useForm({
    defaultValues: { text: "" },
    resolver: zodResolver(z.object({ text: createRequiredTextSchema(MAX_REPLY_LENGTH) })),
  });

  const sendReply = handleSubmit(({ text }) =>
    reply.mutate(text, {
      onSuccess({ askerName }) {
        reset();
        toast.success(t("questions.reply.sent", { name: getFirstName(askerName) }));
      },
      onError: toast.reportError,
    }),
  );

  return { control, isDirty: formState.isDirty, isSending: reply.isPending, sendReply };
}
