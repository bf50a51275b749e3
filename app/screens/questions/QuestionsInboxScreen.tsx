import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DetailHeader } from "@/components/navigation/DetailHeader";
import { PagedList } from "@/components/query/PagedList";
import { QueryBoundary } from "@/components/query/QueryBoundary";
import { InboxQuestionCard } from "@/components/questions/InboxQuestionCard";
import { TranslationRequestRows } from "@/components/questions/TranslationRequestRows";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Skeleton } from "@/components/ui/Skeleton";
import { useQuestions, useTranslationRequests } from "@/hooks/questions/use-questions";
import { useTimeFormatter } from "@/hooks/questions/use-time-formatter";
import { useMembership } from "@/hooks/session/use-membership";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { spacing } from "@/lib/theme";

export function QuestionsInboxScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const membership = useMembership();
  const formatInstant = useTimeFormatter();
  const [status, setStatus] = useState<"escalated" | "resolved">("escalated");
  const query = useQuestions(status);
  const requestsQuery = useTranslationRequests();
  useRefetchOnFocus(query);
  useRefetchOnFocus(requestsQuery);
  const requests = (status === "escalated" && requestsQuery.data) || [];

  return (
    <Screen
      padded={false}
      header={
        <DetailHeader title={t("questions.inbox.title")} subtitle={membership.location.name} />
      }
    >
      <View style={styles.filter}>
        <SegmentedControl
          value={status}
          onChange={setStatus}
          options={[
            { value: "escalated", label: t("questions.inbox.escalated.tab") },
            { value: "resolved", label: t("questions.inbox.resolved.tab") },
          ]}
        />
      </View>
      <QueryBoundary query={query} skeleton={<Skeleton shape="cards" padded />}>
        {(questions) =>
          questions.length + requests.length === 0 ? (
            <EmptyState
              icon="inbox"
              title={t(`questions.inbox.${status}.emptyTitle`)}
              message={t(`questions.inbox.${status}.emptyMessage`)}
            />
          ) : (
            <PagedList
              query={query}
              onRefresh={() => Promise.all([query.refetch(), requestsQuery.refetch()])}
              key={status}
              data={questions}
              keyExtractor={(question) => question.id}
              renderItem={({ item }) => (
                <InboxQuestionCard
                  question={item}
                  time={formatInstant(item.createdAt)}
                  viewerId={membership.id}
                  onPress={() => navigation.navigate("Question", { questionId: item.id })}
                />
              )}
              footer={
                <TranslationRequestRows
                  requests={requests}
                  onPress={({ procedureId, language }) =>
                    navigation.navigate("ProcedureVersionEditor", { procedureId, language })
                  }
                />
              }
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
