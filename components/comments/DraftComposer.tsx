import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui/Chip";
import { IconButton } from "@/components/ui/IconButton";
import { useToast } from "@/components/ui/ToastProvider";
import { useDraft, useDraftStore, useSendDraft } from "@/hooks/comments/use-draft";
import { usePhotoPicker } from "@/hooks/media/use-photo-picker";
import { useAdapters } from "@/lib/adapters/context";
import type { LocalPhoto } from "@/lib/adapters/types";
import { type CommentDraft, hasContent, MAX_PHOTO_COUNT } from "@/lib/comments/draft";

import { Composer } from "./Composer";
import { ComposerBanner } from "./ComposerBanner";
import { DraftPhotos } from "./DraftPhotos";
import { QuoteText } from "./QuoteText";

type DraftComposerProps = Pick<
  ComponentProps<typeof Composer>,
  "inputRef" | "suggestions" | "autoFocus"
> & {
  taskId: string;
  taskTitle: string;
  isRecurring: boolean;
  onSend: () => void;
};

/** Writes a new comment into the task's draft. */
export function DraftComposer(props: DraftComposerProps) {
  const { taskId, taskTitle, isRecurring, onSend, ...composerProps } = props;
  const { t } = useTranslation();
  const toast = useToast();
  const { files } = useAdapters();
  const { getDraft, updateDraft } = useDraftStore();
  const draft = useDraft(taskId);
  const sendDraft = useSendDraft(taskId, onSend);
  const changeDraft = (changes: Partial<CommentDraft>) => updateDraft(taskId, changes);

  const remainingPhotoCount = MAX_PHOTO_COUNT - draft.photos.length;
  const { choosePhotoSource, photoPickerSheet } = usePhotoPicker({
    pickerId: `comment ${taskId}`,
    maxCount: remainingPhotoCount,
    onPhotos: (photos) =>
      changeDraft({ photos: [...getDraft(taskId).photos, ...photos].slice(0, MAX_PHOTO_COUNT) }),
  });
  const addPhoto = () =>
    remainingPhotoCount > 0
      ? choosePhotoSource()
      : toast.info(t("comments.composer.photoLimit", { limit: MAX_PHOTO_COUNT }));
  const removePhoto = (photo: LocalPhoto) => {
    changeDraft({ photos: draft.photos.filter(({ path }) => path !== photo.path) });
    void files.delete(photo);
  };

  return (
    <Composer
      {...composerProps}
      mode="send"
      draft={draft}
      onChange={changeDraft}
      onSubmit={() => void sendDraft(taskTitle, props.suggestions)}
      leading={
        <IconButton
          icon="camera"
          variant="inset"
          label={t("comments.composer.addPhoto")}
          onPress={addPhoto}
        />
      }
      option={
        isRecurring &&
        hasContent(draft) && (
          <Chip
            icon="bookmark"
            label={t("comments.handover.toggle")}
            selected={draft.pinToNextInstance}
            onPress={() => changeDraft({ pinToNextInstance: !draft.pinToNextInstance })}
          />
        )
      }
    >
      {draft.replyTo && (
        <ComposerBanner
          icon="corner-up-left"
          cancelLabel={t("comments.composer.cancelReply")}
          onCancel={() => changeDraft({ replyTo: null })}
        >
          <QuoteText quote={draft.replyTo} prefix={t("comments.composer.replyingTo")} />
        </ComposerBanner>
      )}
      <DraftPhotos photos={draft.photos} onRemove={removePhoto} />
      {photoPickerSheet}
    </Composer>
  );
}
