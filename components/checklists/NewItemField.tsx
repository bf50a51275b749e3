import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/IconButton";
import { TextField } from "@/components/ui/TextField";
import type { ChecklistFormApi } from "@/hooks/checklists/use-checklist-form";

export function NewItemField({ form }: { form: ChecklistFormApi }) {
  const { t } = useTranslation();
  const {
    field: { ref, value },
    fieldState,
  } = useController({ control: form.control, name: "draft" });

  return (
    <TextField
      ref={ref}
      label={t("checklists.editor.newItem")}
      hideLabel
      placeholder={t("checklists.editor.newItem")}
      hint={t("checklists.editor.newItemHint")}
      pill
      // A single-line input removes the line breaks of pasted text.
      multiline
      value={value}
      onChangeText={form.changeDraft}
      error={fieldState.error?.message}
      trailing={
        <IconButton
          variant="plain"
          icon="plus"
          label={t("checklists.editor.addItem")}
          disabled={value.trim() === ""}
          onPress={form.addDraft}
        />
      }
    />
  );
}
