import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";

export function OverdueEmptyState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="check"
      tone="success"
      title={t("tasks.earlier.emptyTitle")}
      message={t("tasks.earlier.emptyMessage")}
    />
  );
}
