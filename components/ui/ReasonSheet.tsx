import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useSheetSubmission } from "@/hooks/use-sheet-submission";
import { createRequiredTextSchema } from "@/lib/text-schema";

import { Banner } from "./Banner";
import { Button } from "./Button";
import type { ConfirmSheetProps } from "./ConfirmSheet";
import { FormTextField } from "./FormTextField";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

type ReasonSheetProps = Omit<ConfirmSheetProps, "onConfirm" | "cancelLabel" | "confirmDisabled"> & {
  label?: string;
  placeholder?: string;
  /** In code points. */
  maxLength?: number;
  /** Gets the trimmed text and is awaited. The text stays in the field until this succeeds. */
  onConfirm: (reason: string) => unknown;
};

export function ReasonSheet({
  visible,
  onClose,
  title,
  message,
  label,
  placeholder,
  maxLength = 500,
  confirmLabel,
  destructive,
  onConfirm,
  onDone,
  children,
}: ReasonSheetProps) {
  const { t } = useTranslation();
  const { submit, isSubmitting, errorText, sheetProps } = useSheetSubmission(onClose, onDone);
  const { control, handleSubmit, reset } = useForm({
    defaultValues: { reason: "" },
    resolver: zodResolver(z.object({ reason: createRequiredTextSchema(maxLength) })),
  });
  const submitReason = handleSubmit(async ({ reason }) => {
    if (await submit(() => onConfirm(reason))) reset();
  });

  return (
    <Sheet
      {...sheetProps}
      visible={visible}
      title={title}
      footer={
        <>
          {errorText && <Banner tone="danger" message={errorText} />}
          <Button
            label={confirmLabel}
            variant={destructive ? "danger" : "primary"}
            loading={isSubmitting}
            onPress={submitReason}
          />
        </>
      }
    >
      {message ? <Text tone="secondary">{message}</Text> : null}
      {children}
      <FormTextField
        control={control}
        name="reason"
        label={label ?? t("common.reason")}
        placeholder={placeholder}
        multiline
      />
    </Sheet>
  );
}
