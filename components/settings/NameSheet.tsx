import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { ConfirmSheet, type ConfirmSheetProps } from "@/components/ui/ConfirmSheet";
import { FormTextField } from "@/components/ui/FormTextField";
import { MAX_NAME_LENGTH } from "@/lib/api/limits";
import { createRequiredTextSchema } from "@/lib/text-schema";

const formSchema = z.object({ name: createRequiredTextSchema(MAX_NAME_LENGTH) });

type NameSheetProps = Omit<ConfirmSheetProps, "onConfirm" | "validate" | "children"> & {
  label: string;
  hint?: string;
  initialName?: string;
  onConfirm: (name: string) => Promise<unknown>;
};

/** Asks for the name of a person or a business. */
export function NameSheet({
  label,
  hint,
  initialName = "",
  onConfirm,
  ...sheetProps
}: NameSheetProps) {
  const { control, trigger, getValues, reset } = useForm({
    mode: "onChange",
    values: { name: initialName },
    resolver: zodResolver(formSchema),
  });
  return (
    <ConfirmSheet
      {...sheetProps}
      onClose={() => {
        reset();
        sheetProps.onClose();
      }}
      cancelLabel={null}
      validate={() => trigger("name", { shouldFocus: true })}
      onConfirm={() => onConfirm(getValues("name").trim())}
    >
      <FormTextField
        control={control}
        name="name"
        label={label}
        hideLabel={label === sheetProps.title}
        hint={hint}
        autoCapitalize="words"
        autoCorrect={false}
      />
    </ConfirmSheet>
  );
}
