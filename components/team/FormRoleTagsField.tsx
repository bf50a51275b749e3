import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { IconButton } from "@/components/ui/IconButton";
import { TextField } from "@/components/ui/TextField";
import { useRoleTags } from "@/hooks/team/use-role-tags";
import {
  collectRoleTags,
  deduplicateRoleTags,
  getRoleTagKey,
  type RoleTagsInput,
} from "@/lib/team/role-tags";
import { spacing } from "@/lib/theme";

type FormRoleTagsFieldProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, RoleTagsInput>;
  hint: string;
};

/** Offers the tags in use at the location, and takes new ones. Validate with `roleTagsSchema`. */
export function FormRoleTagsField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
}: FormRoleTagsFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const suggestions = useRoleTags();
  const { field, fieldState } = useController({ control, name });
  const value: RoleTagsInput = field.value;
  const onChange: (value: RoleTagsInput) => void = field.onChange;
  const selectedKeys = value.selected.map(getRoleTagKey);
  const roleTags = deduplicateRoleTags([...suggestions, ...value.selected]);

  function toggleRoleTag(roleTag: string) {
    const key = getRoleTagKey(roleTag);
    const selected = selectedKeys.includes(key)
      ? value.selected.filter((selectedTag) => getRoleTagKey(selectedTag) !== key)
      : [...value.selected, roleTag];
    onChange({ ...value, selected });
  }

  function addDraft() {
    onChange({ selected: collectRoleTags(value), draft: "" });
  }

  return (
    <View style={styles.field}>
      {roleTags.length > 0 && (
        <View style={styles.chips}>
          {roleTags.map((roleTag) => (
            <Chip
              key={roleTag}
              label={roleTag}
              selected={selectedKeys.includes(getRoleTagKey(roleTag))}
              onPress={() => toggleRoleTag(roleTag)}
            />
          ))}
        </View>
      )}
      <TextField
        label={t("team.roleTags.newTag")}
        placeholder={t("team.roleTags.placeholder")}
        hint={hint}
        error={fieldState.error?.message}
        value={value.draft}
        onChangeText={(draft) => onChange({ ...value, draft })}
        onSubmitEditing={addDraft}
        returnKeyType="done"
        trailing={
          <IconButton
            icon="plus"
            variant="plain"
            label={t("team.roleTags.add")}
            disabled={value.draft.trim() === ""}
            onPress={addDraft}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
