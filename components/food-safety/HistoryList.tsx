import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PagedList } from "@/components/query/PagedList";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { formatRelativeDay } from "@/lib/format";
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
  const { i18n } = useTranslation();

  if (items.length === 0) return empty;
  return (
    <PagedList
      query={query}
      data={items}
      keyExtractor={getKey}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={header && styles.item}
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
