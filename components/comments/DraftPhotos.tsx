import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import { MediaImage } from "@/components/media/MediaImage";
import { Icon } from "@/components/ui/Icon";
import type { LocalPhoto } from "@/lib/adapters/types";
import { colors, opacity, radius, spacing } from "@/lib/theme";

type DraftPhotosProps = { photos: LocalPhoto[]; onRemove: (photo: LocalPhoto) => void };

export function DraftPhotos({ photos, onRemove }: DraftPhotosProps) {
  const { t } = useTranslation();
  if (photos.length === 0) return null;
  return (
    <View style={styles.row}>
      {photos.map((photo, index) => (
        <Pressable
          key={photo.path}
          role="button"
          aria-label={t("comments.composer.removePhoto", { number: index + 1 })}
          onPress={() => onRemove(photo)}
          style={({ pressed }) => pressed && styles.pressed}
        >
          <MediaImage photo={photo} style={styles.image} />
          <View style={styles.badge}>
            <Icon name="x" size={14} tone="inverse" />
          </View>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
  },
  image: { width: 64, height: 64, borderRadius: radius.control },
  badge: {
    position: "absolute",
    top: -spacing.xs,
    right: -spacing.xs,
    padding: 3,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.full,
    backgroundColor: colors.brand,
  },
  pressed: { opacity: opacity.pressed },
});
