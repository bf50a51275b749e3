import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";

/** Explains a business day whose tasks a manager has skipped. */
export function ClosedDayBanner({ reason }: { reason: string | null }) {
  const { t } = useTranslation();
  if (reason === null) return null;
  return <Banner tone="accent" icon="skip-forward" title={t("tasks.closedDay")} message={reason} />;
}
