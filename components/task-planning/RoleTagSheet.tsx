import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { FormTextField } from "@/components/ui/FormTextField";
import { MAX_ROLE_TAG_LENGTH } from "@/lib/api/limits";
import { splitWords } from "@/lib/text";
import { createRequiredTextSchema } from "@/lib/text-schema";

type RoleTagSheetProps = {
  visible: boolean;
  onClose: () => void;
  onConfirm: (roleTag: string) => void;
};

/** Takes a role tag that nobody holds yet, so tasks can be planned before the team joins. */
export function RoleTagSheet({ onConfirm, ...sheetProps }: RoleTagSheetProps) {
  const { t } = useTranslation();
  const { control, trigger, getValues } = useForm({
    mode: "onChange",
    defaultValues: { roleTag: "" },
    resolver: zodResolver(z.object({ roleTag: createRequiredTextSchema(MAX_ROLE_TAG_LENGTH) })),
  });

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t("taskPlanning.assignee.newRoleTag")}
      message={t("taskPlanning.assignee.newRoleTagMessage")}
      confirmLabel={t("common.done")}
      cancelLabel={null}
      validate={() => trigger("roleTag", { shouldFocus: true })}
      onConfirm={() => onConfirm(splitWords(getValues("roleTag")).join(" "))}
    >
      <FormTextField
        control={control}
        name="roleTag"
        label={t("taskPlanning.assignee.roleTag")}
        placeholder={t("taskPlanning.assignee.roleTagPlaceholder")}
      />
    </ConfirmSheet>
  );
}
