import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { isAtStaffLimit, type PlanUsage } from "@/lib/plans";

/** Shows nothing while the plan has room. */
export function PlanLimitBanner({ usage }: { usage: PlanUsage | undefined }) {
  const { t } = useTranslation();
  if (!usage || !isAtStaffLimit(usage)) return null;
  return (
    <Banner
      title={t("plans.limitTitle")}
      message={t("plans.limitMessage", { limit: usage.staffLimit })}
    />
  );
}
