import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import { MediaImage } from "@/components/media/MediaImage";
import { Button } from "@/components/ui/Button";
import { IconText } from "@/components/ui/IconText";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { SectionHeader } from "@/components/ui/SectionHeader";
import type { PhotoSource } from "@/lib/media/types";
import { opacity, radius, spacing } from "@/lib/theme";

type ProofPhotoProps = {
  photo: PhotoSource;
  /** Who added it and when. */
  signOff?: string;
  /** From 0 to 1 while the photo is being uploaded. */
  uploadProgress?: number;
  onOpen: () => void;
  onRetake?: () => void;
};

export function ProofPhoto({ photo, signOff, uploadProgress, onOpen, onRetake }: ProofPhotoProps) {
  const { t } = useTranslation();
  const isUploading = uploadProgress !== undefined;

  return (
    <>
      <SectionHeader title={t("tasks.photo")} detail={signOff} />
      <View>
        <Pressable
          role="button"
          aria-label={t("tasks.proof.open")}
          onPress={() => onOpen()}
          style={({ pressed }) => pressed && styles.pressed}
        >
          <MediaImage photo={photo} label={t("tasks.photo")} style={styles.image} />
        </Pressable>
        {onRetake && (
          <Button
            variant="secondary"
            size="small"
            icon="camera"
            label={t("tasks.proof.retake")}
            onPress={onRetake}
            style={styles.retake}
          />
        )}
      </View>
      {isUploading && <ProgressBar value={uploadProgress} label={t("tasks.proof.uploading")} />}
      {typeof photo !== "string" && (
        <IconText icon="upload-cloud" tone={isUploading ? "secondary" : "warning"}>
          {t(isUploading ? "tasks.proof.uploading" : "tasks.proof.waiting")}
        </IconText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: 16 / 9, borderRadius: radius.card },
  retake: { position: "absolute", right: spacing.sm, bottom: spacing.sm },
  pressed: { opacity: opacity.pressed },
});
