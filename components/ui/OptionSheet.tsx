import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { useSheetDismissal } from "@/hooks/use-sheet-dismissal";
import { matchesQuery } from "@/lib/text";
import { spacing } from "@/lib/theme";

import { Divider } from "./Divider";
import { ListRow, type ListRowProps } from "./ListRow";
import { SearchField } from "./SearchField";
import { Sheet, type SheetProps } from "./Sheet";
import { Text } from "./Text";

export type SheetOption<Value> = Pick<
  ListRowProps,
  "icon" | "leading" | "subtitle" | "trailing" | "disabled"
> & {
  value: Value;
  label: string;
};

export type OptionSheetProps<Value> = Pick<
  SheetProps,
  "visible" | "onClose" | "title" | "subtitle"
> & {
  options: readonly SheetOption<Value>[];
  value: Value | undefined;
  /** Called at once; the sheet then closes itself. */
  onSelect: (value: Value) => void;
  searchable?: boolean;
  /** A last row such as "New checklist". Its `onPress` runs after the sheet is gone. */
  action?: Pick<ListRowProps, "icon"> & { label: string; onPress: () => void };
};

export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onSelect,
  searchable = false,
  action,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const { closeAndRun, onDismissed } = useSheetDismissal(sheetProps.onClose);
  const matchingOptions =
    query === ""
      ? options
      : options.filter(({ label, subtitle }) => matchesQuery(`${label} ${subtitle ?? ""}`, query));

  return (
    <Sheet
      {...sheetProps}
      scroll={false}
      padded={false}
      fullHeight={searchable}
      onDismissed={() => {
        setQuery("");
        onDismissed();
      }}
    >
      {searchable && <SearchField value={query} onChangeText={setQuery} style={styles.search} />}
      <FlatList
        role="radiogroup"
        aria-label={sheetProps.title}
        data={matchingOptions}
        keyExtractor={(option) => String(option.value)}
        initialNumToRender={24}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        ListEmptyComponent={
          query === "" ? null : (
            <Text tone="secondary" align="center" style={styles.empty}>
              {t("common.noMatches")}
            </Text>
          )
        }
        renderItem={({ item: { value: optionValue, label, ...rowProps } }) => (
          <ListRow
            {...rowProps}
            title={label}
            titleWeight={optionValue === value ? "semibold" : "regular"}
            selected={optionValue === value}
            onPress={() => {
              onSelect(optionValue);
              sheetProps.onClose();
            }}
          />
        )}
      />
      {action && (
        <>
          <Divider />
          <ListRow
            title={action.label}
            icon={action.icon ?? "plus"}
            iconTone="accent"
            onPress={() => closeAndRun(action.onPress)}
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.md, marginVertical: spacing.sm },
  empty: { padding: spacing.xl },
});
