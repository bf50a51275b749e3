import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionSheet, type SheetAction } from "@/components/ui/ActionSheet";
import { useToast } from "@/components/ui/ToastProvider";
import { useAdapters } from "@/lib/adapters/context";
import type { LocalPhoto, PhotoResult } from "@/lib/adapters/types";

const ACTIVE_PICKER_KEY = "activePhotoPicker";

type PhotoPickerOptions = {
  /**
   * Identifies what the photo is for. If Android kills the app while the camera is open, the photo
   * goes to the next picker that mounts with the same id.
   */
  pickerId: string;
  maxCount?: number;
  /** Receives at least one photo, and is responsible for deleting the files. */
  onPhotos: (photos: LocalPhoto[]) => unknown;
};

/** The id of the picker that was open when the app was killed, until that picker mounts again. */
export function getInterruptedPickerId(): Promise<string | null> {
  return AsyncStorage.getItem(ACTIVE_PICKER_KEY);
}

/** Gets photos from the camera or the library. Render `photoPickerSheet` anywhere in the screen. */
export function usePhotoPicker({ pickerId, maxCount = 1, onPhotos }: PhotoPickerOptions) {
  const { t } = useTranslation();
  const toast = useToast();
  const { photos, openSettings } = useAdapters();
  const [sheet, setSheet] = useState<"source" | "denied" | "blocked" | null>(null);

  const runPicker = async (pick: () => Promise<PhotoResult>) => {
    try {
      await AsyncStorage.setItem(ACTIVE_PICKER_KEY, pickerId);
      const result = await pick().finally(() =>
        AsyncStorage.removeItem(ACTIVE_PICKER_KEY).catch(console.warn),
      );
      if (result.status === "picked") await onPhotos(result.photos);
      else if (result.status !== "canceled") setSheet(result.status);
    } catch {
      toast.error(t("media.captureFailed"));
    }
  };
  const takePhoto = () => runPicker(() => photos.takePhoto());
  const pickFromLibrary = () => runPicker(() => photos.pickPhotos(maxCount));

  const recoverPhotos = useEffectEvent(() =>
    runPicker(async () => {
      const recovered = await photos.getPendingPhotos();
      return recovered.length > 0
        ? { status: "picked", photos: recovered }
        : { status: "canceled" };
    }),
  );
  useEffect(() => {
    void getInterruptedPickerId().then((activePickerId) => {
      if (activePickerId === pickerId) void recoverPhotos();
    });
  }, [pickerId]);

  const cameraActions = {
    source: { label: t("media.takePhoto"), icon: "camera", onPress: takePhoto },
    denied: { label: t("media.permission.allow"), icon: "camera", onPress: takePhoto },
    blocked: { label: t("common.openSettings"), icon: "settings", onPress: openSettings },
  } satisfies Record<string, SheetAction>;
  const isRefused = sheet === "denied" || sheet === "blocked";

  const photoPickerSheet = (
    <ActionSheet
      visible={sheet !== null}
      onClose={() => setSheet(null)}
      title={t(isRefused ? "media.permission.title" : "media.addPhoto")}
      subtitle={isRefused ? t(`media.permission.${sheet}`) : undefined}
      actions={[
        cameraActions[sheet ?? "source"],
        { label: t("media.chooseFromLibrary"), icon: "image", onPress: pickFromLibrary },
      ]}
    />
  );
  return {
    choosePhotoSource: () => setSheet("source"),
    takePhoto,
    pickFromLibrary,
    photoPickerSheet,
  };
}
