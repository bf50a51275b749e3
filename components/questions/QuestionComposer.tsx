import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { TextField } from "@/components/ui/TextField";
import { useDiscardGuard } from "@/hooks/forms/use-discard-guard";
import { useAskQuestion } from "@/hooks/questions/use-question-actions";
import { playHaptic } from "@/lib/haptics";
import { describeError } from "@/lib/i18n";
import { MAX_QUESTION_LENGTH } from "@/lib/questions/types";
import { countCodePoints } from "@/lib/text";
import { spacing } from "@/lib/theme";

/** The text stays in the field until the server has it. */
export function QuestionComposer() {
  const { t } = useTranslation();
  const ask = useAskQuestion();
  const [text, setText] = useState("");
  const question = text.trim();
  const { discardSheet } = useDiscardGuard(question !== "");
  const isTooLong = countCodePoints(question) > MAX_QUESTION_LENGTH;
  const canSend = question !== "" && !isTooLong;
  const sendError = ask.error ? describeError(ask.error) : undefined;

  function sendQuestion() {
    if (!canSend || ask.isPending) return;
    ask.mutate(question, {
      onSuccess() {
        setText((currentText) => (currentText === text ? "" : currentText));
        Keyboard.dismiss();
        playHaptic("success");
      },
    });
  }

  return (
    <View style={styles.composer}>
      <TextField
        pill
        multiline
        hideLabel
        label={t("questions.ask.placeholder")}
        placeholder={t("questions.ask.placeholder")}
        value={text}
        onChangeText={setText}
        returnKeyType="send"
        submitBehavior="submit"
        onSubmitEditing={sendQuestion}
        error={
          isTooLong ? t("common.validation.tooLong", { count: MAX_QUESTION_LENGTH }) : sendError
        }
        style={styles.field}
      />
      <IconButton
        variant="accent"
        icon="arrow-up"
        label={t("questions.ask.send")}
        disabled={!canSend}
        loading={ask.isPending}
        onPress={sendQuestion}
      />
      {discardSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
  field: { flex: 1 },
});
