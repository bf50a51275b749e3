import { useMutation, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useRef } from "react";

import { useAskForPushPermission } from "@/hooks/notifications/use-push-permission";
import { useMembership } from "@/hooks/session/use-membership";
import { useApi } from "@/hooks/session/use-session";
import { mapPageItems, type Pages } from "@/lib/api/pagination";
import type { Question } from "@/lib/questions/types";

import { questionKeys } from "./use-questions";

function prependQuestion(data: Pages<Question> | undefined, question: Question): Pages<Question> {
  const [firstPage = { items: [], nextCursor: null }, ...otherPages] = data?.pages ?? [];
  const items = [question, ...firstPage.items.filter(({ id }) => id !== question.id)];
  return {
    pageParams: data?.pageParams ?? [null],
    pages: [{ ...firstPage, items }, ...otherPages],
  };
}

/** Shows the returned question at once, and refreshes the lists and counts that it affects. */
function useQuestionMutation<Variables>(send: (variables: Variables) => Promise<Question>) {
  const queryClient = useQueryClient();
  const { locationId } = useMembership();
  const askForPushPermission = useAskForPushPermission();
  return useMutation({
    mutationFn: send,
    onSuccess(question) {
      if (question.status !== "answered") void askForPushPermission();
      queryClient.setQueryData(questionKeys.detail(locationId, question.id), question);
      queryClient.setQueriesData<Pages<Question>>(
        { queryKey: questionKeys.lists(locationId) },
        (data) => data && mapPageItems(data, (item) => (item.id === question.id ? question : item)),
      );
    },
    // After a conflict, this loads the other manager's reply.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: questionKeys.all(locationId) }),
  });
}

export function useAskQuestion() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { locationId } = useMembership();
  // Sending the same text after a failure reuses its id, in case the first attempt arrived.
  const unconfirmedBody = useRef<{ id: string; text: string }>(undefined);

  return useQuestionMutation(async (text: string) => {
    if (unconfirmedBody.current?.text !== text)
      unconfirmedBody.current = { id: randomUUID(), text };
    const body = { ...unconfirmedBody.current, locationId };
    const question = await api.post("/questions", { body });
    unconfirmedBody.current = undefined;
    const queryKey = questionKeys.list(locationId, "own");
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<Pages<Question>>(queryKey, (data) => prependQuestion(data, question));
    return question;
  });
}

/** The actions on one question. */
export function useQuestionActions(questionId: string) {
  const api = useApi();
  const params = { path: { question_id: questionId } };
  return {
    escalate: useQuestionMutation<void>(() =>
      api.post("/questions/{question_id}/escalate", { params }),
    ),
    reply: useQuestionMutation((text: string) =>
      api.post("/questions/{question_id}/reply", { params, body: { text } }),
    ),
    saveAsProcedure: useQuestionMutation<void>(() =>
      api.post("/questions/{question_id}/procedure", { params }),
    ),
  };
}
