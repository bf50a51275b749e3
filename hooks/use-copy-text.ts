import { setStringAsync } from "expo-clipboard";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { useToast } from "@/components/ui/ToastProvider";

export function useCopyText() {
  const { t } = useTranslation();
  const toast = useToast();
  return useCallback(
    (text: string) =>
      void setStringAsync(text).then(() => toast.success(t("common.copied")), toast.reportError),
    [t, toast],
  );
}
