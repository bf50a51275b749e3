import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { listContentStyle } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { describeError } from "@/lib/i18n";

type PagedListProps<Item> = Pick<
  FlashListProps<Item>,
  "data" | "keyExtractor" | "renderItem" | "ListHeaderComponent" | "ListHeaderComponentStyle"
> & {
  query: UseInfiniteQueryResult<unknown>;
  /** The default refetches `query`. */
  onRefresh?: () => unknown;
  footer?: ReactNode;
};

/** An infinite query's items, with pull to refresh and the state of the next page. */
export function PagedList<Item>({ query, onRefresh, footer, ...listProps }: PagedListProps<Item>) {
  const { t } = useTranslation();
  const refreshProps = usePullToRefresh(onRefresh ?? query.refetch);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <FlashList
      {...listProps}
      {...refreshProps}
      contentContainerStyle={listContentStyle}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadNextPage}
      ListFooterComponent={
        <>
          {query.isFetchingNextPage && <Skeleton shape="cards" count={1} />}
          {query.isFetchNextPageError && !query.isFetching && (
            <Banner
              message={describeError(query.error)}
              action={{ label: t("common.retry"), onPress: loadNextPage }}
            />
          )}
          {footer}
        </>
      }
    />
  );
}
