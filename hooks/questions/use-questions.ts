import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";

import { useMembership } from "@/hooks/session/use-membership";
import { useApi } from "@/hooks/session/use-session";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { CURSOR_QUERY_OPTIONS, listPageItems } from "@/lib/api/pagination";

/** The user's own questions, or the inbox's questions with one status. */
type QuestionListName = "own" | "escalated" | "resolved";

const PAGE_SIZE = 20;
const POLL_INTERVAL_MS = 30_000;

export const questionKeys = {
  all: (locationId: string) => ["questions", locationId],
  lists: (locationId: string) => ["questions", locationId, "list"],
  list: (locationId: string, name: QuestionListName) => ["questions", locationId, "list", name],
  detail: (locationId: string, id: string) => ["questions", locationId, "detail", id],
  inboxCount: (locationId: string) => ["questions", locationId, "inbox-count"],
  translationRequests: (locationId: string) => ["questions", locationId, "translation-requests"],
};

/** Newest first. */
export function useQuestions(name: QuestionListName) {
  const api = useApi();
  const { locationId } = useMembership();
  const filter = name === "own" ? { ownOnly: true } : { status: name };
  return useInfiniteQuery({
    queryKey: questionKeys.list(locationId, name),
    queryFn: ({ pageParam: cursor }) =>
      api.get("/questions", {
        params: { query: { locationId, ...filter, cursor, limit: PAGE_SIZE } },
      }),
    ...CURSOR_QUERY_OPTIONS,
    select: listPageItems,
    staleTime: 0,
    refetchInterval: useIsFocused() && POLL_INTERVAL_MS,
  });
}

export function useQuestion(questionId: string) {
  const api = useApi();
  const { locationId } = useMembership();
  return useQuery({
    queryKey: questionKeys.detail(locationId, questionId),
    queryFn: () =>
      api.get("/questions/{question_id}", { params: { path: { question_id: questionId } } }),
    staleTime: 0,
  });
}

export function useTranslationRequests() {
  const api = useApi();
  const { locationId } = useMembership();
  return useQuery({
    queryKey: questionKeys.translationRequests(locationId),
    queryFn: () => api.get("/translation-requests", { params: { query: { locationId } } }),
    select: (page) => page.items,
    staleTime: 0,
  });
}

/** The open questions and translation requests. For managers only. */
export function useInboxCount(): number {
  const api = useApi();
  const { locationId } = useMembership();
  const query = useQuery({
    queryKey: questionKeys.inboxCount(locationId),
    queryFn: () => api.get("/questions/inbox-count", { params: { query: { locationId } } }),
    select: (counts) => counts.questionCount + counts.translationRequestCount,
  });
  useRefetchOnFocus(query);
  return query.data ?? 0;
}
