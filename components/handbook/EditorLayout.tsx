import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { Banner } from "@/components/ui/Banner";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Skeleton } from "@/components/ui/Skeleton";
import { TextField } from "@/components/ui/TextField";
import type { DraftEditor, EditorView } from "@/hooks/handbook/use-draft-editor";
import { useMarkdownInput } from "@/hooks/handbook/use-markdown-input";
import type { DraftText } from "@/lib/handbook/draft";
import { spacing } from "@/lib/theme";

import { ConflictSheet } from "./ConflictSheet";
import { FormattingBar } from "./FormattingBar";
import { ProcedureCard } from "./ProcedureCard";

type EditorLayoutProps = {
  editor: DraftEditor;
  header: ReactNode;
  /** The save buttons. The formatting bar alone stays above an open keyboard. */
  actions: ReactNode;
  isSaving: boolean;
  /** Adds a view of the text that a version translates. */
  original?: DraftText;
  aboveFields?: ReactNode;
  belowFields?: ReactNode;
};

/** What the editors of a procedure and of a version share. */
export function EditorLayout(props: EditorLayoutProps) {
  const { editor, header, original } = props;
  const { draft, errors, view, changeDraft } = editor;
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { inputRef, inputProps, formatSelection } = useMarkdownInput(
    draft.bodyMarkdown,
    (bodyMarkdown) => changeDraft({ bodyMarkdown }),
  );
  const views: EditorView[] = original ? ["write", "preview", "original"] : ["write", "preview"];
  const shownText = view === "original" && original ? original : draft;
  const hasFormattingBar = view === "write";

  if (!editor.isLoaded) {
    return (
      <Screen scroll header={header}>
        <Skeleton shape="detail" />
      </Screen>
    );
  }

  const fields = (
    <>
      {editor.isRestored && (
        <Banner
          tone="accent"
          icon="rotate-ccw"
          message={t("handbook.editor.restored")}
          action={{ label: t("common.discard"), onPress: editor.discardDraft }}
        />
      )}
      {props.aboveFields}
      <TextField
        label={t("handbook.editor.title")}
        placeholder={original?.title ?? t("handbook.editor.titlePlaceholder")}
        value={draft.title}
        onChangeText={(title) => changeDraft({ title })}
        error={errors.title}
        editable={!props.isSaving}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => inputRef.current?.focus()}
      />
      <TextField
        {...inputProps}
        ref={inputRef}
        multiline
        scrollEnabled={false}
        label={t("handbook.editor.body")}
        placeholder={t("handbook.editor.bodyPlaceholder")}
        error={errors.bodyMarkdown}
        editable={!props.isSaving}
        inputStyle={styles.body}
      />
      {props.belowFields}
    </>
  );
  const preview =
    shownText.title || shownText.bodyMarkdown ? (
      <ProcedureCard title={shownText.title} bodyMarkdown={shownText.bodyMarkdown} />
    ) : (
      <EmptyState
        icon="eye"
        title={t("handbook.editor.emptyPreviewTitle")}
        message={t("handbook.editor.emptyPreviewMessage")}
      />
    );

  return (
    <Screen
      scroll
      header={
        <>
          {header}
          <View style={styles.views}>
            <SegmentedControl
              options={views.map((value) => ({ value, label: t(`handbook.editor.${value}`) }))}
              value={view}
              onChange={editor.setView}
            />
          </View>
        </>
      }
      footer={
        <>
          {hasFormattingBar && (
            <FormattingBar
              onFormat={formatSelection}
              onHideKeyboard={isKeyboardVisible ? () => Keyboard.dismiss() : undefined}
            />
          )}
          {!(hasFormattingBar && isKeyboardVisible) && props.actions}
        </>
      }
    >
      {view === "write" ? fields : preview}
      <ConflictSheet
        stored={editor.conflictingText}
        draft={draft}
        onChoose={editor.chooseResolution}
        onClose={editor.dismissConflict}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  // The field grows with its text, and the screen scrolls to follow the caret.
  body: { minHeight: 240, maxHeight: undefined },
});
