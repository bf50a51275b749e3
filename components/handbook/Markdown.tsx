import { memo } from "react";
import { StyleSheet, View } from "react-native";
import type { Token } from "react-native-marked";

import { Divider } from "@/components/ui/Divider";
import { Text } from "@/components/ui/Text";
import {
  type MarkdownToken,
  MAX_NESTING_DEPTH,
  narrowTokens,
  parseMarkdown,
} from "@/lib/handbook/markdown";
import { colors, radius, sizes, spacing, tones } from "@/lib/theme";

import { MarkdownInline } from "./MarkdownInline";
import { MarkdownListItem } from "./MarkdownListItem";
import { MarkdownTable } from "./MarkdownTable";

type MarkdownProps = {
  markdown: string;
  /** Overrides the first number of a list, for a step that is quoted out of its list. */
  stepNumber?: number | null;
  highlighted?: boolean;
};

type BlockOptions = Omit<MarkdownProps, "markdown"> & { depth: number };

/** Renders a procedure's text. It loads nothing, and only http(s) links can be tapped. */
export const Markdown = memo(function Markdown({ markdown, ...options }: MarkdownProps) {
  return (
    <View style={[styles.document, options.highlighted && styles.highlighted]}>
      <Blocks tokens={parseMarkdown(markdown)} depth={0} {...options} />
    </View>
  );
});

function Blocks({ tokens, ...options }: BlockOptions & { tokens: Token[] }) {
  return narrowTokens(tokens).map((token, index) => (
    <Block key={index} token={token} isFirst={index === 0} {...options} />
  ));
}

type BlockProps = BlockOptions & { token: MarkdownToken; isFirst: boolean };

function Block({ token, isFirst, depth, stepNumber, highlighted }: BlockProps) {
  if (depth > MAX_NESTING_DEPTH) return <Text>{token.raw.trim()}</Text>;

  switch (token.type) {
    case "space":
    case "def":
    case "checkbox":
      return null;
    case "hr":
      return <Divider />;
    case "heading":
      return (
        <Text
          role="heading"
          variant={token.depth <= 2 ? "heading" : "rowTitle"}
          style={!isFirst && styles.heading}
        >
          <MarkdownInline tokens={token.tokens} />
        </Text>
      );
    case "paragraph":
    case "text":
      return <Text>{token.tokens ? <MarkdownInline tokens={token.tokens} /> : token.text}</Text>;
    case "blockquote":
      return (
        <View style={styles.note}>
          <Blocks tokens={token.tokens} depth={depth + 1} />
        </View>
      );
    case "code":
      return <Text style={styles.code}>{token.text}</Text>;
    case "table":
      return <MarkdownTable table={token} />;
    case "list":
      return (
        <View style={styles.list}>
          {token.items.map((item, index) => (
            <MarkdownListItem
              key={index}
              stepNumber={token.ordered ? (stepNumber ?? Number(token.start)) + index : undefined}
              checked={item.checked}
              highlighted={highlighted}
            >
              <Blocks tokens={item.tokens} depth={depth + 1} />
            </MarkdownListItem>
          ))}
        </View>
      );
    default:
      return <Text>{token.raw.trim()}</Text>;
  }
}

const styles = StyleSheet.create({
  document: { gap: spacing.md },
  // The tint extends into the parent's padding, so highlighted and plain blocks stay aligned.
  highlighted: {
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.tile,
    backgroundColor: tones.accent.background,
  },
  heading: { marginTop: spacing.sm },
  list: { gap: spacing.sm },
  note: {
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderLeftWidth: sizes.statusBar,
    borderLeftColor: tones.warning.icon,
    borderTopRightRadius: radius.tile,
    borderBottomRightRadius: radius.tile,
    backgroundColor: tones.warning.background,
  },
  code: { padding: spacing.md, borderRadius: radius.tile, backgroundColor: colors.inset },
});
