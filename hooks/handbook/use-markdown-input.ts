import { useRef, useState } from "react";
import type { TextInput, TextInputProps } from "react-native";

import { applyFormat, continueList, type Format, type Selection } from "@/lib/handbook/formatting";

/** Connects a multiline input to the formatting bar. */
export function useMarkdownInput(text: string, onChange: (text: string) => void) {
  const inputRef = useRef<TextInput>(null);
  const currentSelection = useRef<Selection | undefined>(undefined);
  // Set only after formatting: a selection that is always controlled makes the caret jump.
  const [requestedSelection, setRequestedSelection] = useState<Selection>();

  function formatSelection(format: Format) {
    const selection = currentSelection.current ?? { start: text.length, end: text.length };
    const edit = applyFormat({ text, selection }, format);
    currentSelection.current = edit.selection;
    setRequestedSelection(edit.selection);
    onChange(edit.text);
    inputRef.current?.focus();
  }

  const inputProps: TextInputProps = {
    value: text,
    selection: requestedSelection,
    onChangeText(changedText) {
      setRequestedSelection(undefined);
      onChange(continueList(text, changedText));
    },
    onSelectionChange({ nativeEvent }) {
      currentSelection.current = nativeEvent.selection;
      setRequestedSelection(undefined);
    },
  };
  return { inputRef, inputProps, formatSelection };
}
