import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/ui/EmptyState";
import { IconText } from "@/components/ui/IconText";
import { SearchField } from "@/components/ui/SearchField";
import { Skeleton } from "@/components/ui/Skeleton";
import { MAX_SEARCH_LENGTH, useTextSearch } from "@/hooks/handbook/use-procedures";
import { useMembership } from "@/hooks/session/use-membership";
import { filterEntries, listEntries, type ProcedureSummary } from "@/lib/handbook/procedures";
import { spacing } from "@/lib/theme";

import { AskCard } from "./AskCard";
import { InboxBanner } from "./InboxBanner";
import { ProcedureList } from "./ProcedureList";

type HandbookViewProps = { procedures: ProcedureSummary[]; onRefresh: () => unknown };

export function HandbookView({ procedures, onRefresh }: HandbookViewProps) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { isManager } = useMembership();
  const [searchInput, setSearchInput] = useState("");
  const search = searchInput.trim();
  const textSearch = useTextSearch(search);
  const allEntries = useMemo(
    () => listEntries(procedures, i18n.language),
    [procedures, i18n.language],
  );
  const entries = search ? filterEntries(allEntries, search, textSearch.ids) : allEntries;
  const openAsk = () => navigation.navigate("Ask");

  return (
    <>
      <SearchField
        value={searchInput}
        onChangeText={(text) => setSearchInput(text.slice(0, MAX_SEARCH_LENGTH))}
        placeholder={t("handbook.list.search")}
        style={styles.search}
      />
      <ProcedureList
        sections={(["draft", "published"] as const).map((status) => ({
          title: t(`handbook.list.${status}`),
          entries: entries.filter((entry) => entry.status === status),
        }))}
        header={
          <View style={styles.header}>
            {!search && <AskCard onPress={openAsk} />}
            {!search && isManager && (
              <InboxBanner onPress={() => navigation.navigate("QuestionsInbox")} />
            )}
            {search && textSearch.hasFailed ? (
              <IconText icon="wifi-off">{t("handbook.list.titlesOnly")}</IconText>
            ) : null}
          </View>
        }
        emptyState={
          textSearch.isSearching ? (
            <Skeleton count={2} />
          ) : (
            <EmptyState
              compact
              icon="search"
              title={t("handbook.list.noMatchesTitle")}
              message={t("handbook.list.noMatchesMessage")}
              action={{ label: t("handbook.list.ask"), icon: "message-circle", onPress: openAsk }}
            />
          )
        }
        onOpen={(procedureId) => navigation.navigate("Procedure", { procedureId })}
        onRefresh={onRefresh}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
  header: { gap: spacing.md },
});
