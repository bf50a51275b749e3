import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { MAX_REASON_LENGTH } from "@/lib/api/limits";
import { createRequiredTextSchema } from "@/lib/text-schema";

import { ConfirmSheet, type ConfirmSheetProps } from "./ConfirmSheet";
import { FormTextField } from "./FormTextField";

type ReasonSheetProps = Omit<
  ConfirmSheetProps,
  "onConfirm" | "cancelLabel" | "validate" | "children"
> & {
  label?: string;
  placeholder?: string;
  /** Gets the trimmed text and is awaited. The text stays in the field until this succeeds. */
  onConfirm: (reason: string) => unknown;
};

export function ReasonSheet({ label, placeholder, onConfirm, ...sheetProps }: ReasonSheetProps) {
  const { t } = useTranslation();
  const { control, trigger, getValues, reset } = useForm({
    mode: "onChange",
    defaultValues: { reason: "" },
    resolver: zodResolver(z.object({ reason: createRequiredTextSchema(MAX_REASON_LENGTH) })),
  });

  async function submitReason() {
    await onConfirm(getValues("reason").trim());
    reset();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      cancelLabel={null}
      validate={() => trigger("reason", { shouldFocus: true })}
      onConfirm={submitReason}
    >
      <FormTextField
        control={control}
        name="reason"
        label={label ?? t("common.reason")}
        placeholder={placeholder}
        multiline
      />
    </ConfirmSheet>
  );
}
