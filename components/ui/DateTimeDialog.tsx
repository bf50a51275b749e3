import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "@/lib/adapters/context";
import type { DateTimePickerProps } from "@/lib/adapters/types";

import { Button } from "./Button";
import { Sheet } from "./Sheet";

export type DateTimeDialogProps = Pick<
  DateTimePickerProps,
  "mode" | "value" | "onChange" | "minimumDate" | "maximumDate"
> & {
  visible: boolean;
  title: string;
  onClose: () => void;
};

/** Android has a system dialog. Elsewhere the picker is inline, so it goes in a sheet with Done. */
export function DateTimeDialog({ visible, title, onClose, ...pickerProps }: DateTimeDialogProps) {
  const { t, i18n } = useTranslation();
  const { DateTimePicker, dateTimePickerPresentation } = useAdapters();
  const [draftValue, setDraftValue] = useState<string>();
  const value = draftValue ?? pickerProps.value;

  if (dateTimePickerPresentation === "dialog") {
    return visible && <DateTimePicker {...pickerProps} locale={i18n.language} onClose={onClose} />;
  }

  function confirmValue() {
    pickerProps.onChange(value);
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={onClose}
      onDismissed={() => setDraftValue(undefined)}
      footer={<Button label={t("common.done")} onPress={confirmValue} />}
    >
      <DateTimePicker
        {...pickerProps}
        locale={i18n.language}
        value={value}
        onChange={setDraftValue}
      />
    </Sheet>
  );
}
