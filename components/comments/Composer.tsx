import { type ReactNode, type RefObject, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { type CommentDraft, hasContent, MAX_TEXT_LENGTH, measureText } from "@/lib/comments/draft";
import {
  filterSuggestions,
  findMentionQuery,
  insertMention,
  type MentionSuggestion,
} from "@/lib/comments/mentions";
import { colors, spacing } from "@/lib/theme";

import { MentionSuggestions } from "./MentionSuggestions";

type ComposerProps = {
  inputRef: RefObject<TextInput | null>;
  draft: CommentDraft;
  onChange: (changes: Partial<CommentDraft>) => void;
  suggestions: MentionSuggestion[];
  mode: "send" | "save";
  onSubmit: () => void;
  isSubmitting?: boolean;
  autoFocus?: boolean;
  /** Shown above the field: the reply or edit banner, and photos. */
  children?: ReactNode;
  /** Beside the counter. The suggestions hide it. */
  option?: ReactNode;
  leading?: ReactNode;
};

export function Composer(props: ComposerProps) {
  const { inputRef, draft, onChange, mode } = props;
  const { t } = useTranslation();
  const [cursorIndex, setCursorIndex] = useState(Infinity);
  // Controlled only until the field has moved its cursor behind an inserted mention.
  const [selection, setSelection] = useState<{ start: number; end: number }>();

  const query = findMentionQuery(draft.text, Math.min(cursorIndex, draft.text.length));
  const suggestions = query ? filterSuggestions(props.suggestions, query) : [];
  const { length, isNearLimit, isTooLong } = measureText(draft.text);
  const option = suggestions.length === 0 && props.option;

  const selectSuggestion = ({ kind, value, name, labels }: MentionSuggestion) => {
    if (!query) return;
    const mention = { kind, value, name, labels };
    const result = insertMention(draft.text, query, mention);
    onChange({ text: result.text, mentions: [mention, ...draft.mentions] });
    setCursorIndex(result.cursorIndex);
    setSelection({ start: result.cursorIndex, end: result.cursorIndex });
    inputRef.current?.focus();
  };

  return (
    <View style={styles.composer}>
      {suggestions.length > 0 && (
        <MentionSuggestions suggestions={suggestions} onSelect={selectSuggestion} />
      )}
      {props.children}
      {(option || isNearLimit) && (
        <View style={styles.options}>
          <View style={styles.option}>{option}</View>
          {isNearLimit && (
            <Text
              aria-live="polite"
              variant="caption"
              tone={isTooLong ? "danger" : "secondary"}
              tabular
            >
              {isTooLong
                ? t("comments.composer.tooLong", { length, limit: MAX_TEXT_LENGTH })
                : `${length} / ${MAX_TEXT_LENGTH}`}
            </Text>
          )}
        </View>
      )}
      <View style={styles.bar}>
        {props.leading}
        <TextField
          ref={inputRef}
          pill
          multiline
          hideLabel
          label={t("comments.composer.label")}
          placeholder={t("comments.composer.label")}
          autoFocus={props.autoFocus}
          value={draft.text}
          selection={selection}
          onChangeText={(text) => {
            setSelection(undefined);
            onChange({ text });
          }}
          onSelectionChange={(event) => {
            setSelection(undefined);
            setCursorIndex(event.nativeEvent.selection.end);
          }}
          style={styles.field}
        />
        <IconButton
          variant="accent"
          icon={mode === "send" ? "arrow-up" : "check"}
          label={t(`common.${mode}`)}
          disabled={!hasContent(draft) || isTooLong}
          loading={props.isSubmitting}
          onPress={props.onSubmit}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { flexShrink: 1, borderTopWidth: 1, borderTopColor: colors.outline },
  options: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
  option: { flex: 1, alignItems: "flex-start" },
  bar: {
    flexDirection: "row",
    alignItems: "flex-end",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm + 2,
  },
  field: { flex: 1 },
});
