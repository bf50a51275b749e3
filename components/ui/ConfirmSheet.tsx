import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useSheetSubmission } from "@/hooks/use-sheet-submission";

import { Banner } from "./Banner";
import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

export type ConfirmSheetProps = {
  visible: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  confirmLabel: string;
  /** Null leaves only the close button, to make room for the keyboard. */
  cancelLabel?: string | null;
  destructive?: boolean;
  confirmDisabled?: boolean;
  /** Runs before `onConfirm`; resolving to false keeps the sheet open. */
  validate?: () => Promise<boolean>;
  /** Awaited. The sheet closes when it resolves, and shows the error when it rejects. */
  onConfirm?: () => unknown;
  /** Runs after a successful confirmation, once the sheet is gone. Navigate here. */
  onDone?: () => void;
  children?: ReactNode;
};

export function ConfirmSheet({
  visible,
  onClose,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  confirmDisabled,
  validate,
  onConfirm,
  onDone,
  children,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const { submitRequest, isSubmitting, errorText, sheetProps } = useSheetSubmission(
    onClose,
    onDone,
  );

  async function confirmAction() {
    if (!validate || (await validate())) await submitRequest(onConfirm);
  }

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
            disabled={confirmDisabled}
            onPress={confirmAction}
          />
          {cancelLabel !== null && (
            <Button
              label={cancelLabel ?? t("common.cancel")}
              variant="secondary"
              onPress={sheetProps.onClose}
            />
          )}
        </>
      }
    >
      {message ? <Text tone="secondary">{message}</Text> : null}
      {children}
    </Sheet>
  );
}
