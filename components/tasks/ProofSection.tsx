import type { Ref } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";

import { usePhotoViewer } from "@/hooks/media/use-photo-viewer";
import { useProofCapture } from "@/hooks/tasks/use-proof-capture";
import { formatSignOff, type TaskViewer } from "@/lib/tasks/labels";
import { isFinished } from "@/lib/tasks/rules";
import type { Task } from "@/lib/tasks/types";

import { PhotoSlot } from "./PhotoSlot";
import { ProofPhoto } from "./ProofPhoto";

type ProofSectionProps = {
  task: Task;
  viewer: TaskViewer;
  editable: boolean;
  highlightMissing: boolean;
  slotRef: Ref<View>;
};

export function ProofSection(props: ProofSectionProps) {
  const { task, viewer, editable, highlightMissing, slotRef } = props;
  const { t, i18n } = useTranslation();
  const { choosePhotoSource, photoPickerSheet, uploadProgress } = useProofCapture(task);
  const { openPhotos, photoViewer } = usePhotoViewer();
  const { photo } = task;
  const signOff = { by: task.photoAddedBy, name: task.photoAddedByName, at: task.photoAddedAt };
  const hasSlot = editable || (task.photoRequired && !isFinished(task));

  return (
    <>
      {photo ? (
        <ProofPhoto
          photo={photo}
          signOff={formatSignOff(signOff, task, viewer, t, i18n.language)}
          uploadProgress={uploadProgress}
          onOpen={() => openPhotos([photo])}
          onRetake={editable ? choosePhotoSource : undefined}
        />
      ) : (
        hasSlot && (
          <PhotoSlot
            ref={slotRef}
            required={task.photoRequired}
            highlightMissing={highlightMissing}
            disabled={!editable}
            onPress={choosePhotoSource}
          />
        )
      )}
      {photoPickerSheet}
      {photoViewer}
    </>
  );
}
