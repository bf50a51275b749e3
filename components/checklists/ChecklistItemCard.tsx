import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Pressable, StyleSheet, View } from "react-native";
import Sortable from "react-native-sortables";

import { Card } from "@/components/ui/Card";
import { CheckboxIndicator } from "@/components/ui/Checkbox";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import type { ChecklistFormApi } from "@/hooks/checklists/use-checklist-form";
import { opacity, sizes, spacing } from "@/lib/theme";

type ChecklistItemCardProps = { form: ChecklistFormApi; itemId: string; index: number };

export function ChecklistItemCard({ form, itemId, index }: ChecklistItemCardProps) {
  const { t } = useTranslation();
  const { control, itemIds } = form;
  const {
    field: { ref, value, onBlur },
    fieldState,
  } = useController({ control, name: `itemsById.${itemId}.text` });
  const { field: required } = useController({ control, name: `itemsById.${itemId}.required` });
  const number = index + 1;

  function moveTo(toIndex: number) {
    form.setItemIndex(itemId, toIndex);
    AccessibilityInfo.announceForAccessibility(
      t("checklists.editor.moved", { number: toIndex + 1, total: itemIds.length }),
    );
  }

  return (
    <Card padding="none">
      <View style={styles.textRow}>
        <Sortable.Handle>
          {/* Screen readers use the move buttons instead. */}
          <View aria-hidden testID={`drag-handle-${number}`} style={styles.handle}>
            <Icon name="menu" tone="secondary" />
          </View>
        </Sortable.Handle>
        <TextField
          ref={ref}
          label={t("checklists.editor.item", { number })}
          hideLabel
          multiline
          value={value}
          onChangeText={(text) => form.changeItemText(itemId, text)}
          onBlur={onBlur}
          error={fieldState.error?.message}
          style={styles.field}
          inputStyle={styles.input}
        />
      </View>
      <View style={styles.controls}>
        <Pressable
          role="checkbox"
          aria-label={t("checklists.editor.required", { number })}
          aria-checked={required.value}
          onPress={() => required.onChange(!required.value)}
          style={({ pressed }) => [styles.required, pressed && styles.pressed]}
        >
          <CheckboxIndicator checked={required.value} />
          <Text variant="metadata" tone="secondary" style={styles.field}>
            {t("checklists.required")}
          </Text>
        </Pressable>
        <IconButton
          variant="plain"
          icon="arrow-up"
          label={t("checklists.editor.moveUp", { number })}
          disabled={index === 0}
          onPress={() => moveTo(index - 1)}
        />
        <IconButton
          variant="plain"
          icon="arrow-down"
          label={t("checklists.editor.moveDown", { number })}
          disabled={number === itemIds.length}
          onPress={() => moveTo(index + 1)}
        />
        <IconButton
          variant="plain"
          icon="trash-2"
          label={t("checklists.editor.deleteItem", { number })}
          onPress={() => form.deleteItem(itemId)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  textRow: { flexDirection: "row", paddingTop: spacing.sm, paddingRight: spacing.sm },
  handle: {
    width: sizes.touchTarget,
    height: sizes.button,
    alignItems: "center",
    justifyContent: "center",
  },
  field: { flex: 1 },
  input: { minHeight: sizes.button - 2 },
  controls: { flexDirection: "row", alignItems: "center" },
  required: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md - 2,
  },
  pressed: { opacity: opacity.pressed },
});
