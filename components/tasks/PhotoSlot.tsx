import type { Ref } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { colors, radius, sizes, spacing, tones } from "@/lib/theme";

import { RequirementLabel } from "./RequirementLabel";

type PhotoSlotProps = {
  required: boolean;
  /** Shows a required slot in red, after a tap on the blocked Complete button. */
  highlightMissing: boolean;
  disabled: boolean;
  onPress: () => void;
  ref?: Ref<View>;
};

/** The placeholder for a proof photo that has not been taken yet. */
export function PhotoSlot({ required, highlightMissing, disabled, onPress, ref }: PhotoSlotProps) {
  const { t } = useTranslation();
  const isHighlighted = required && highlightMissing;

  return (
    <Pressable
      ref={ref}
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.slot,
        isHighlighted && styles.highlighted,
        pressed && styles.pressed,
      ]}
    >
      <IconTile icon="camera" tone={disabled ? "neutral" : "accent"} size={sizes.touchTarget} />
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text variant="rowTitle">{t("tasks.proof.add")}</Text>
          <Text variant="metadata" tone="secondary">
            {t("tasks.proof.hint")}
          </Text>
        </View>
        <RequirementLabel required={required} highlighted={isHighlighted} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  slot: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.control,
    borderRadius: radius.card,
    backgroundColor: colors.inset,
  },
  highlighted: { borderColor: tones.danger.icon, backgroundColor: tones.danger.background },
  pressed: { backgroundColor: colors.track },
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
  },
  texts: { flexShrink: 1 },
});
