import { MarkedLexer, type Token, type Tokens } from "react-native-marked";

/** The tokens that the lexer produces without extensions, as a union that `type` narrows. */
export type MarkdownToken =
  | Tokens.Blockquote
  | Tokens.Br
  | Tokens.Checkbox
  | Tokens.Code
  | Tokens.Codespan
  | Tokens.Def
  | Tokens.Del
  | Tokens.Em
  | Tokens.Escape
  | Tokens.Heading
  | Tokens.Hr
  | Tokens.HTML
  | Tokens.Image
  | Tokens.Link
  | Tokens.List
  | Tokens.Paragraph
  | Tokens.Space
  | Tokens.Strong
  | Tokens.Table
  | Tokens.Text;

/** Deeper structures are shown as their source, which bounds the native view hierarchy. */
export const MAX_NESTING_DEPTH = 6;

export function narrowTokens(tokens: Token[]): MarkdownToken[] {
  return tokens as MarkdownToken[];
}

export function parseMarkdown(markdown: string): Token[] {
  try {
    return MarkedLexer(markdown, { gfm: true });
  } catch {
    // The lexer recurses, so thousands of nested quotes overflow the stack.
    return [{ type: "text", raw: markdown, text: markdown }];
  }
}

export function isWebLink(href: string): boolean {
  return /^https?:\/\/\S+$/i.test(href);
}
