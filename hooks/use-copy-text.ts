import { setStringAsync } from "expo-clipboard";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { useToast } from "@/components/ui/ToastProvider";
import { describeError } from "@/lib/i18n";

export function useCopyText() {
  const { t } = useTranslation();
  const toast = useToast();
  return useCallback(
    (text: string) =>
      void setStringAsync(text).then(
        () => toast.success(t("common.copied")),
        (error) => toast.error(describeError(error)),
      ),
    [t, toast],
  );
}
