import { StatusBar } from "expo-status-bar";
import { useTranslation } from "react-i18next";
import { Modal, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { useCloseOnBlur } from "@/hooks/use-close-on-blur";
import type { PhotoSource } from "@/lib/media/types";
import { colors, radius, spacing } from "@/lib/theme";

import { MediaImage } from "./MediaImage";
import { type SwipeDirection, ZoomableView } from "./ZoomableView";

type PhotoViewerProps = {
  photos: readonly PhotoSource[];
  /** The photo to show. Null closes the viewer. */
  index: number | null;
  onIndexChange: (index: number | null) => void;
};

export function PhotoViewer({ photos, index, onIndexChange }: PhotoViewerProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const photo = index === null ? undefined : photos[index];
  const closeViewer = () => onIndexChange(null);
  useCloseOnBlur(photo !== undefined, closeViewer);
  if (index === null || !photo) return null;

  const label = t("media.photoNumber", { number: index + 1, total: photos.length });
  const handleSwipe = (direction: SwipeDirection) => {
    if (direction === "vertical") return closeViewer();
    const nextIndex = index + (direction === "left" ? 1 : -1);
    if (photos[nextIndex]) onIndexChange(nextIndex);
  };

  return (
    <Modal
      aria-label={label}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={closeViewer}
    >
      <StatusBar style="light" />
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.viewer} onAccessibilityEscape={closeViewer}>
        <ZoomableView key={index} onSwipe={handleSwipe}>
          <MediaImage photo={photo} size="full" label={label} style={styles.image} />
        </ZoomableView>
        <View style={[styles.close, { top: insets.top + spacing.sm }]}>
          <IconButton icon="x" variant="overlay" label={t("common.close")} onPress={closeViewer} />
        </View>
        {photos.length > 1 && (
          <View style={[styles.pager, { bottom: insets.bottom + spacing.lg }]}>
            <IconButton
              icon="chevron-left"
              variant="overlay"
              label={t("media.previousPhoto")}
              disabled={index === 0}
              onPress={() => onIndexChange(index - 1)}
            />
            <Text variant="label" tone="inverse" tabular>
              {index + 1} / {photos.length}
            </Text>
            <IconButton
              icon="chevron-right"
              variant="overlay"
              label={t("media.nextPhoto")}
              disabled={index === photos.length - 1}
              onPress={() => onIndexChange(index + 1)}
            />
          </View>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: "hidden", backgroundColor: colors.viewer },
  image: { flex: 1, backgroundColor: colors.viewer },
  close: { position: "absolute", right: spacing.gutter },
  pager: {
    position: "absolute",
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    borderRadius: radius.full,
    backgroundColor: colors.scrim,
  },
});
