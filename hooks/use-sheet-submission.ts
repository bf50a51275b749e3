import { useState } from "react";

import { describeError } from "@/lib/i18n";

import { useSheetDismissal } from "./use-sheet-dismissal";

/** Runs a sheet's request: success closes the sheet, and failure keeps it open with `errorText`. */
export function useSheetSubmission(onClose: () => void, onDone: (() => void) | undefined) {
  const dismissal = useSheetDismissal(onClose);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorText, setErrorText] = useState<string>();

  async function submitRequest(request: (() => unknown) | undefined) {
    setErrorText(undefined);
    setIsSubmitting(true);
    try {
      await request?.();
      dismissal.closeAndRun(onDone);
    } catch (error) {
      setErrorText(describeError(error));
    } finally {
      setIsSubmitting(false);
    }
  }

  const sheetProps = {
    // Closing during the request would hide its result.
    onClose: () => {
      if (!isSubmitting) onClose();
    },
    onDismissed: () => {
      setErrorText(undefined);
      dismissal.onDismissed();
    },
  };

  return { submitRequest, isSubmitting, errorText, sheetProps };
}
