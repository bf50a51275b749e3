import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutChangeEvent, RefreshControl, ScrollView, StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { listContentStyle } from "@/components/ui/Screen";
import type { useQuestions } from "@/hooks/questions/use-questions";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import type { Question } from "@/lib/questions/types";
import { colors, spacing } from "@/lib/theme";

import { Exchange } from "./Exchange";

type ConversationProps = {
  /** Newest first. */
  questions: Question[];
  query: ReturnType<typeof useQuestions>;
};

/** The user's questions, oldest at the top. */
export function Conversation({ questions, query }: ConversationProps) {
  const { t } = useTranslation();
  const refreshProps = usePullToRefresh(query.refetch);
  const scrollRef = useRef<ScrollView>(null);
  const revealedId = useRef<string>(undefined);
  const newestId = questions[0]?.id;

  // To the top of the exchange, not the end of the list: a long answer is read from its start.
  function revealNewest({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (revealedId.current === newestId) return;
    revealedId.current = newestId;
    // The scroll view learns its new content size after this layout pass.
    requestAnimationFrame(() =>
      scrollRef.current?.scrollTo({ y: layout.y - spacing.sm, animated: false }),
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl {...refreshProps} tintColor={colors.brand} colors={[colors.brand]} />
      }
    >
      {query.hasNextPage && (
        <Button
          variant="link"
          size="small"
          label={t("questions.ask.showEarlier")}
          loading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
      {[...questions].reverse().map((question) => (
        <Exchange
          key={question.id}
          question={question}
          onLayout={(event) => question.id === newestId && revealNewest(event)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { ...listContentStyle, gap: spacing.xl } });
