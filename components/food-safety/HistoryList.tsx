import { FlashList } from "@shopify/flash-list";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { listContentStyle } from "@/components/ui/Screen";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Skeleton } from "@/components/ui/Skeleton";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { formatRelativeDay } from "@/lib/format";
import { describeError } from "@/lib/i18n";
import { spacing } from "@/lib/theme";

type HistoryListProps<Item> = {
  /** Newest first. */
  items: readonly Item[];
  query: UseInfiniteQueryResult<unknown>;
  today: string;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  header?: ReactElement;
  empty: ReactElement;
};

/** A paged list of records under a heading for each business day. */
export function HistoryList<Item extends { businessDay: string }>(props: HistoryListProps<Item>) {
  const { items, query, today, getKey, renderItem, header, empty } = props;
  const { t, i18n } = useTranslation();
  const refreshProps = usePullToRefresh(query.refetch);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  if (items.length === 0) return empty;
  return (
    <FlashList
      {...refreshProps}
      data={items}
      keyExtractor={getKey}
      contentContainerStyle={listContentStyle}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadNextPage}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={header && styles.item}
      ListFooterComponent={
        <>
          {query.isFetchingNextPage && <Skeleton shape="cards" count={1} />}
          {query.isFetchNextPageError && !query.isFetching && (
            <Banner
              message={describeError(query.error)}
              action={{ label: t("common.retry"), onPress: loadNextPage }}
            />
          )}
        </>
      }
      renderItem={({ item, index }) => (
        <View style={styles.item}>
          {item.businessDay !== items[index - 1]?.businessDay && (
            <SectionHeader
              title={formatRelativeDay(item.businessDay, today, i18n.language, "long")}
            />
          )}
          {renderItem(item)}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.sm, paddingBottom: spacing.sm },
});
