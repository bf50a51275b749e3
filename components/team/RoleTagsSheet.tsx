import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useSheetSubmission } from "@/hooks/use-sheet-submission";
import { roleTagsSchema } from "@/lib/team/role-tags";

import { RoleTagsField } from "./RoleTagsField";

const formSchema = z.object({ roleTags: roleTagsSchema });

type RoleTagsSheetProps = {
  visible: boolean;
  onClose: () => void;
  roleTags: string[];
  suggestions: readonly string[];
  onSave: (roleTags: string[]) => Promise<unknown>;
};

export function RoleTagsSheet({
  visible,
  onClose,
  roleTags,
  suggestions,
  onSave,
}: RoleTagsSheetProps) {
  const { t } = useTranslation();
  const { submit, isSubmitting, errorText, sheetProps } = useSheetSubmission(onClose, undefined);
  const { control, handleSubmit } = useForm({
    values: { roleTags: { selected: roleTags, draft: "" } },
    resolver: zodResolver(formSchema),
  });
  const { field, fieldState } = useController({ control, name: "roleTags" });
  const save = handleSubmit((values) => submit(() => onSave(values.roleTags)));

  return (
    <Sheet
      {...sheetProps}
      visible={visible}
      title={t("team.roleTags.title")}
      footer={
        <>
          {errorText && <Banner tone="danger" message={errorText} />}
          <Button label={t("common.save")} loading={isSubmitting} onPress={save} />
        </>
      }
    >
      <RoleTagsField
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
        suggestions={suggestions}
        hint={t("team.roleTags.hint")}
      />
    </Sheet>
  );
}
