import { useState } from "react";
import { useTranslation } from "react-i18next";

import { formatDay } from "@/lib/format";

import { DateTimeDialog, type DateTimeDialogProps } from "./DateTimeDialog";
import { ListRow, type ListRowProps } from "./ListRow";

type DateTimeRowProps = Omit<DateTimeDialogProps, "visible" | "onClose"> &
  Pick<ListRowProps, "icon" | "subtitle"> & {
    /** Replaces the formatted value, for example with "Never" while no date is chosen. */
    valueLabel?: string;
  };

export function DateTimeRow({ icon, subtitle, valueLabel, ...dialogProps }: DateTimeRowProps) {
  const { i18n } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { title, mode, value } = dialogProps;
  return (
    <>
      <ListRow
        title={title}
        subtitle={subtitle}
        icon={icon ?? (mode === "date" ? "calendar" : "clock")}
        value={valueLabel ?? (mode === "date" ? formatDay(value, i18n.language) : value)}
        onPress={() => setIsOpen(true)}
      />
      <DateTimeDialog {...dialogProps} visible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
