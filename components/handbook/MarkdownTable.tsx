import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import type { Tokens } from "react-native-marked";

import { Text } from "@/components/ui/Text";
import { colors, radius, spacing } from "@/lib/theme";

import { MarkdownInline } from "./MarkdownInline";

const CHARACTER_WIDTH = 7.5;
const MAX_COLUMN_CHARACTER_COUNT = 24;

/** Estimates the width that keeps a column's longest word, and most of its short cells, whole. */
function estimateColumnWidth(texts: string[], fontScale: number): number {
  const characterCount = texts.reduce(
    (count, text) =>
      text
        .split(" ")
        .reduce(
          (longest, word) => Math.max(longest, word.length),
          Math.max(count, text.length / 3),
        ),
    4,
  );
  const textWidth = Math.min(characterCount, MAX_COLUMN_CHARACTER_COUNT) * CHARACTER_WIDTH;
  return textWidth * fontScale + 2 * spacing.sm;
}

/** Fills the available width, and scrolls sideways when its columns need more. */
export function MarkdownTable({ table }: { table: Tokens.Table }) {
  const { fontScale } = useWindowDimensions();
  const hasHeader = table.header.some((cell) => cell.text !== "");
  const rows = hasHeader ? [table.header, ...table.rows] : table.rows;
  const columnWidths = table.header.map((_, columnIndex) =>
    estimateColumnWidth(
      rows.map((row) => row[columnIndex]?.text ?? ""),
      fontScale,
    ),
  );

  return (
    <ScrollView horizontal tabIndex={0} style={styles.frame} contentContainerStyle={styles.grow}>
      <View role="table" style={styles.grow}>
        {rows.map((row, rowIndex) => {
          const isHeader = hasHeader && rowIndex === 0;
          return (
            <View
              key={rowIndex}
              role="row"
              style={[styles.row, isHeader && styles.header, rowIndex > 0 && styles.divided]}
            >
              {row.map((cell, columnIndex) => (
                <View
                  key={columnIndex}
                  role={isHeader ? "columnheader" : "cell"}
                  style={[
                    styles.cell,
                    { width: columnWidths[columnIndex], flexGrow: columnWidths[columnIndex] },
                  ]}
                >
                  <Text
                    variant="metadata"
                    weight={isHeader ? "semibold" : undefined}
                    align={cell.align ?? undefined}
                  >
                    <MarkdownInline tokens={cell.tokens} />
                  </Text>
                </View>
              ))}
            </View>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, borderWidth: 1, borderColor: colors.divider, borderRadius: radius.tile },
  grow: { flexGrow: 1 },
  row: { flexDirection: "row" },
  header: { backgroundColor: colors.inset },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  cell: { padding: spacing.sm },
});
