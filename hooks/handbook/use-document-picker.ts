import { useTranslation } from "react-i18next";

import { useToast } from "@/components/ui/ToastProvider";
import { useAdapters } from "@/lib/adapters/context";
import type { PickedDocument } from "@/lib/adapters/types";
import { DOCUMENT_MIME_TYPES } from "@/lib/handbook/imports";

/** Returns a function that opens the system's file picker. */
export function useDocumentPicker(onPicked: (document: PickedDocument) => void) {
  const { t } = useTranslation();
  const toast = useToast();
  const { documentPicker } = useAdapters();
  return () =>
    documentPicker.pickDocument(DOCUMENT_MIME_TYPES).then(
      (document) => document && onPicked(document),
      () => toast.error(t("handbook.document.pickFailed")),
    );
}
