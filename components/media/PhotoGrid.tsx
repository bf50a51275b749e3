import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import type { PhotoSource } from "@/lib/media/types";
import { opacity, radius, spacing } from "@/lib/theme";

import { MediaImage } from "./MediaImage";

type PhotoGridProps = {
  photos: readonly PhotoSource[];
  /** Keeps the record's local photos on screen until their uploaded copies have loaded. */
  recordId?: string;
  onOpen: (photos: readonly PhotoSource[], index: number) => void;
  onLongPress?: () => void;
  /** Small squares in one row. */
  compact?: boolean;
};

export function PhotoGrid({ photos, recordId, onOpen, onLongPress, compact }: PhotoGridProps) {
  const { t } = useTranslation();
  if (photos.length === 0) return null;
  const regularStyle = photos.length === 1 ? styles.single : styles.tile;
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <Pressable
          key={index}
          role="button"
          aria-label={t("media.openPhoto", { number: index + 1, total: photos.length })}
          onPress={() => onOpen(photos, index)}
          onLongPress={onLongPress}
          style={({ pressed }) => [
            compact ? styles.compact : regularStyle,
            pressed && styles.pressed,
          ]}
        >
          <MediaImage photo={photo} recyclingKey={recordId} style={styles.image} />
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.xs,
    maxWidth: 244,
    marginVertical: spacing.xs,
  },
  single: { width: 180, height: 120 },
  tile: { width: 112, height: 96 },
  compact: { width: 56, height: 56 },
  image: { flex: 1, borderRadius: radius.control },
  pressed: { opacity: opacity.pressed },
});
