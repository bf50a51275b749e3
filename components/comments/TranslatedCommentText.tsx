import { type ComponentProps, useEffect, useEffectEvent } from "react";

import { TranslateAction } from "@/components/translation/TranslateAction";
import { useProfile } from "@/hooks/session/use-profile";
import { useRecordTranslation } from "@/hooks/translation/use-record-translation";

import { CommentText } from "./CommentText";

/** Starts in the user's language, and then offers the original and the other languages. */
export function TranslatedCommentText(props: ComponentProps<typeof CommentText>) {
  const { comment } = props;
  const { locale } = useProfile();
  const translation = useRecordTranslation({
    kind: "comment",
    id: comment.id,
    content: comment.text,
  });
  const startTranslating = useEffectEvent(() => translation.translate(locale));
  useEffect(() => startTranslating(), [comment.id]);

  return (
    <>
      <CommentText
        {...props}
        comment={{ ...comment, text: translation.result?.text ?? comment.text }}
      />
      <TranslateAction translation={translation} />
    </>
  );
}
