import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

import { Text } from "@/components/ui/Text";
import type { ThreadScope } from "@/hooks/comments/thread-queries";
import { useUpdateComment } from "@/hooks/comments/use-comment-mutations";
import { useDiscardGuard } from "@/hooks/forms/use-discard-guard";
import { EMPTY_DRAFT } from "@/lib/comments/draft";
import {
  listStoredMentions,
  type MentionSuggestion,
  resolveMentions,
} from "@/lib/comments/mentions";
import type { DisplayComment } from "@/lib/comments/timeline";

import { Composer } from "./Composer";
import { ComposerBanner } from "./ComposerBanner";

type EditComposerProps = {
  scope: ThreadScope;
  comment: DisplayComment;
  suggestions: MentionSuggestion[];
  onClose: () => void;
};

/** Edits a comment and leaves the task's draft alone. A failed save keeps the text. */
export function EditComposer({ scope, comment, suggestions, onClose }: EditComposerProps) {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const updateComment = useUpdateComment(scope);
  const [draft, setDraft] = useState({
    ...EMPTY_DRAFT,
    text: comment.text,
    mentions: listStoredMentions(comment),
  });
  const text = draft.text.trim();
  const { discardSheet } = useDiscardGuard(text !== comment.text);

  const saveComment = () => {
    const mentionFields = resolveMentions(text, [...draft.mentions, ...suggestions]);
    updateComment.mutate({ id: comment.id, text, ...mentionFields }, { onSuccess: onClose });
  };

  return (
    <Composer
      autoFocus
      mode="save"
      inputRef={inputRef}
      draft={draft}
      suggestions={suggestions}
      isSubmitting={updateComment.isPending}
      onChange={(changes) => setDraft((previous) => ({ ...previous, ...changes }))}
      onSubmit={saveComment}
    >
      <ComposerBanner
        icon="edit-2"
        cancelLabel={t("comments.composer.cancelEdit")}
        onCancel={onClose}
      >
        <Text variant="metadata" tone="secondary">
          {t("comments.composer.editing")}
        </Text>
      </ComposerBanner>
      {discardSheet}
    </Composer>
  );
}
