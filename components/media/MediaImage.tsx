import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useImageSource } from "@/hooks/media/use-image-source";
import { useIsOnline } from "@/hooks/use-connection";
import type { PhotoSize, PhotoSource } from "@/lib/media/types";
import { colors, durationsMs, spacing } from "@/lib/theme";

type MediaImageProps = {
  photo: PhotoSource;
  /** A thumbnail is cropped to fill the view; a full photo fits inside it. */
  size?: PhotoSize;
  /** Without it, screen readers skip the image. */
  label?: string;
  /** The view is blanked when this changes. By default it changes with `photo`. */
  recyclingKey?: string;
  /** Must give the image a size. */
  style?: StyleProp<ViewStyle>;
};

export function MediaImage({
  photo,
  size = "thumbnail",
  label,
  recyclingKey,
  style,
}: MediaImageProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const source = useImageSource(photo, size);
  const thumbnail = useImageSource(photo, "thumbnail");
  // A failed image is mounted again when the connection changes.
  const attemptKey = `${source.uri} ${isOnline}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();
  const hasFailed = failedAttemptKey === attemptKey;
  const isFull = size === "full";

  return (
    <View style={[styles.frame, style]}>
      {(hasFailed || !isFull) && <Icon name="image" tone="placeholder" />}
      {hasFailed && isFull && <Text tone="inverse">{t("media.loadFailed")}</Text>}
      {isFull && (
        // It is usually cached, so it shows at once, and offline too.
        <Image
          source={thumbnail}
          accessibilityLabel=""
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
      {!hasFailed && (
        <Image
          source={source}
          recyclingKey={recyclingKey ?? source.uri}
          accessibilityLabel={label ?? ""}
          accessible={label !== undefined}
          contentFit={isFull ? "contain" : "cover"}
          allowDownscaling={!isFull}
          transition={durationsMs.fast}
          onError={() => setFailedAttemptKey(attemptKey)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    overflow: "hidden",
    backgroundColor: colors.track,
  },
});
