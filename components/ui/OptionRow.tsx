import { useState } from "react";

import { ListRow, type ListRowProps } from "./ListRow";
import { OptionSheet, type OptionSheetProps } from "./OptionSheet";

type OptionRowProps<Value> = Omit<OptionSheetProps<Value>, "visible" | "onClose"> &
  Pick<ListRowProps, "icon" | "title"> & {
    /** Replaces the selected option's label. */
    valueLabel?: string;
  };

/** A row that shows the selected option and opens an `OptionSheet`, which gets the `subtitle`. */
export function OptionRow<Value extends string | number | null>({
  icon,
  valueLabel,
  ...sheetProps
}: OptionRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, value } = sheetProps;

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={valueLabel ?? options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...sheetProps} visible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
