import { useTranslation } from "react-i18next";

import { DetailHeader } from "@/components/navigation/DetailHeader";
import { QueryBoundary } from "@/components/query/QueryBoundary";
import { Conversation } from "@/components/questions/Conversation";
import { QuestionComposer } from "@/components/questions/QuestionComposer";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { useQuestions } from "@/hooks/questions/use-questions";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";

export function AskScreen() {
  const { t } = useTranslation();
  const query = useQuestions("own");
  useRefetchOnFocus(query);

  return (
    <Screen
      padded={false}
      header={
        <DetailHeader title={t("questions.ask.title")} subtitle={t("questions.ask.subtitle")} />
      }
      footer={<QuestionComposer />}
    >
      <QueryBoundary query={query} skeleton={<Skeleton shape="cards" count={2} padded />}>
        {(questions) =>
          questions.length === 0 ? (
            <EmptyState
              icon="help-circle"
              title={t("questions.ask.emptyTitle")}
              message={t("questions.ask.emptyMessage")}
            />
          ) : (
            <Conversation questions={questions} query={query} />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
