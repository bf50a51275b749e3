import type { UseQueryResult } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { EmptyState } from "@/components/ui/EmptyState";
import { listContentStyle } from "@/components/ui/Screen";
import { SearchField } from "@/components/ui/SearchField";
import { Skeleton } from "@/components/ui/Skeleton";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { matchesQuery, MAX_UNSEARCHABLE_COUNT } from "@/lib/text";
import { spacing } from "@/lib/theme";

import { QueryBoundary } from "./QueryBoundary";

type SearchableListProps<Item> = {
  query: UseQueryResult<Item[]>;
  getSearchText: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
  footer?: ReactElement;
};

/** A query's items as cards, with its loading and error states, and a search field when long. */
export function SearchableList<Item extends { id: string }>(props: SearchableListProps<Item>) {
  const { query, getSearchText, renderItem, empty, footer } = props;
  const { t } = useTranslation();
  const refreshProps = usePullToRefresh(query.refetch);
  const [searchText, setSearchText] = useState("");

  return (
    <QueryBoundary query={query} skeleton={<Skeleton shape="cards" padded />}>
      {(items) => (
        <FlatList
          {...refreshProps}
          data={items.filter((item) => matchesQuery(getSearchText(item), searchText))}
          keyExtractor={(item) => item.id}
          initialNumToRender={20}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={[listContentStyle, styles.content]}
          ListHeaderComponent={
            items.length > MAX_UNSEARCHABLE_COUNT || searchText !== "" ? (
              <SearchField value={searchText} onChangeText={setSearchText} style={styles.search} />
            ) : undefined
          }
          ListEmptyComponent={
            items.length === 0 ? (
              empty
            ) : (
              <EmptyState compact icon="search" title={t("common.noMatches")} />
            )
          }
          ListFooterComponent={footer}
          ListFooterComponentStyle={styles.footer}
          renderItem={({ item }) => renderItem(item)}
        />
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm },
  search: { marginBottom: spacing.xs },
  footer: { paddingTop: spacing.sm },
});
