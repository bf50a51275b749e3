import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { ListRow } from "@/components/ui/ListRow";
import { listContentStyle } from "@/components/ui/Screen";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useDayFormatter } from "@/hooks/handbook/use-day-formatter";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import type { ProcedureEntry } from "@/lib/handbook/procedures";
import { colors, radius, spacing } from "@/lib/theme";

type ProcedureListProps = {
  sections: { title: string; entries: ProcedureEntry[] }[];
  header: ReactElement;
  emptyState: ReactElement;
  onOpen: (procedureId: string) => void;
  onRefresh: () => unknown;
};

type HeaderItem = { title: string; count: number };
type RowItem = { entry: ProcedureEntry; isFirst: boolean; isLast: boolean };

export function ProcedureList(props: ProcedureListProps) {
  const { t } = useTranslation();
  const formatUpdateDay = useDayFormatter();
  const refreshProps = usePullToRefresh(props.onRefresh);
  const items = props.sections
    .filter(({ entries }) => entries.length > 0)
    .flatMap(({ title, entries }): (HeaderItem | RowItem)[] => [
      { title, count: entries.length },
      ...entries.map((entry, index) => ({
        entry,
        isFirst: index === 0,
        isLast: index === entries.length - 1,
      })),
    ]);

  function renderRow({ entry, isFirst, isLast }: RowItem) {
    const isDraft = entry.status === "draft";
    const currentTexts = [entry, ...entry.versions.filter((version) => !version.outOfDate)];
    const languageCodes = currentTexts.map(({ language }) => language.toUpperCase()).sort();
    const updateText = t("handbook.updated", { date: formatUpdateDay(entry.updatedAt) });
    return (
      <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
        <ListRow
          icon={isDraft ? "edit-3" : "book-open"}
          iconTone={isDraft ? "neutral" : "accent"}
          title={entry.displayTitle}
          subtitle={`${updateText} · ${languageCodes.join(", ")}`}
          trailing={
            entry.versions.some((version) => version.outOfDate) && (
              <Badge tone="warning" icon="refresh-cw" label={t("handbook.list.outOfDate")} />
            )
          }
          onPress={() => props.onOpen(entry.id)}
        />
      </View>
    );
  }

  return (
    <FlashList
      {...refreshProps}
      data={items}
      keyExtractor={(item) => ("entry" in item ? item.entry.id : item.title)}
      getItemType={(item) => ("entry" in item ? "row" : "header")}
      renderItem={({ item }) =>
        "entry" in item ? (
          renderRow(item)
        ) : (
          <SectionHeader title={item.title} detail={String(item.count)} style={styles.header} />
        )
      }
      ListHeaderComponent={props.header}
      ListEmptyComponent={props.emptyState}
      // Search replaces the rows, and the list must then stay at its top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={listContentStyle}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.lg, marginBottom: spacing.sm },
  // The rows of a section form one card.
  row: {
    overflow: "hidden",
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.outline,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  firstRow: {
    borderTopColor: colors.outline,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
