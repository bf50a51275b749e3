import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useSheetDismissal } from "@/hooks/use-sheet-dismissal";
import { runAfterWindowFocus } from "@/lib/window-focus";

import { ListRow, type ListRowProps } from "./ListRow";
import { Sheet, type SheetProps } from "./Sheet";

export type SheetAction = Pick<ListRowProps, "icon" | "subtitle" | "destructive" | "disabled"> & {
  label: string;
  /** Runs after the sheet is gone, so it may open a camera, a share dialog, another sheet or the keyboard. */
  onPress: () => void;
};

type ActionSheetProps = Pick<SheetProps, "visible" | "onClose" | "title" | "subtitle"> & {
  actions: readonly SheetAction[];
  /** Content above the actions. */
  children?: ReactNode;
};

export function ActionSheet({ actions, children, title, ...sheetProps }: ActionSheetProps) {
  const { t } = useTranslation();
  const { closeAndRun, onDismissed } = useSheetDismissal(sheetProps.onClose);
  return (
    <Sheet
      {...sheetProps}
      title={title ?? t("common.moreActions")}
      padded={false}
      onDismissed={onDismissed}
    >
      {children}
      {actions.map(({ label, onPress, ...rowProps }) => (
        <ListRow
          key={label}
          {...rowProps}
          title={label}
          titleWeight="medium"
          chevron={false}
          onPress={() => closeAndRun(() => runAfterWindowFocus(onPress))}
        />
      ))}
    </Sheet>
  );
}
