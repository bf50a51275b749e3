import { openBrowserAsync } from "expo-web-browser";
import { Fragment, type ReactNode } from "react";
import { StyleSheet, Text as NativeText } from "react-native";
import type { Token } from "react-native-marked";

import {
  isWebLink,
  type MarkdownToken,
  MAX_NESTING_DEPTH,
  narrowTokens,
} from "@/lib/handbook/markdown";
import { colors, fonts } from "@/lib/theme";

/** Spans inside a `Text`. They use the native component, which inherits the size and color. */
export function MarkdownInline({ tokens, depth = 0 }: { tokens: Token[]; depth?: number }) {
  return narrowTokens(tokens).map((token, index) => (
    <Fragment key={index}>
      {depth > MAX_NESTING_DEPTH ? token.raw : renderSpan(token, depth)}
    </Fragment>
  ));
}

function renderSpan(token: MarkdownToken, depth: number): ReactNode {
  const children = "tokens" in token && token.tokens && (
    <MarkdownInline tokens={token.tokens} depth={depth + 1} />
  );
  switch (token.type) {
    case "strong":
    case "em":
    case "del":
      return <NativeText style={styles[token.type]}>{children}</NativeText>;
    case "codespan":
      return <NativeText style={styles.code}>{token.text}</NativeText>;
    case "link":
      if (!isWebLink(token.href)) return children;
      return (
        <NativeText
          role="link"
          onPress={() => void openBrowserAsync(token.href)}
          style={styles.link}
        >
          {children}
        </NativeText>
      );
    case "checkbox":
      return null;
    case "br":
      return "\n";
    // An image is never fetched: its description is rendered instead.
    case "image":
    case "escape":
    case "text":
      // The no-break space keeps "5 °C" on one line.
      return children || token.text.replaceAll(" °", "\u00a0°");
    // HTML stays text, so that a placeholder such as <guest name> is still read.
    default:
      return token.raw;
  }
}

const styles = StyleSheet.create({
  strong: { fontFamily: fonts.bold },
  // The app ships no italic font file, and iOS slants none, so the weight carries the emphasis.
  em: { fontFamily: fonts.semibold },
  del: { textDecorationLine: "line-through" },
  code: { fontFamily: fonts.medium, backgroundColor: colors.inset },
  link: { color: colors.link, textDecorationLine: "underline" },
});
