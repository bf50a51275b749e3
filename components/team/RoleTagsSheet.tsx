import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { collectRoleTags, roleTagsSchema } from "@/lib/team/role-tags";

import { FormRoleTagsField } from "./FormRoleTagsField";

const formSchema = z.object({ roleTags: roleTagsSchema });

type RoleTagsSheetProps = {
  visible: boolean;
  onClose: () => void;
  roleTags: string[];
  onSave: (roleTags: string[]) => Promise<unknown>;
};

export function RoleTagsSheet({ roleTags, visible, onClose, onSave }: RoleTagsSheetProps) {
  const { t } = useTranslation();
  const { control, trigger, getValues, reset } = useForm({
    mode: "onChange",
    values: { roleTags: { selected: roleTags, draft: "" } },
    resolver: zodResolver(formSchema),
  });
  return (
    <ConfirmSheet
      visible={visible}
      onClose={() => {
        reset();
        onClose();
      }}
      title={t("team.roleTags.title")}
      confirmLabel={t("common.save")}
      cancelLabel={null}
      validate={() => trigger()}
      onConfirm={() => onSave(collectRoleTags(getValues("roleTags")))}
    >
      <FormRoleTagsField control={control} name="roleTags" hint={t("team.roleTags.hint")} />
    </ConfirmSheet>
  );
}
