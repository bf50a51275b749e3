import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { IconText } from "@/components/ui/IconText";
import { StatCard } from "@/components/ui/StatCard";
import type { Schemas } from "@/lib/api/types";
import { formatCompactDuration, formatDuration } from "@/lib/format";

export function HoursSummary({ totals }: { totals: Schemas["HoursReportTotals"] }) {
  const { t, i18n } = useTranslation();
  const { countedSeconds, reviewSeconds, reviewShiftCount, openShiftCount } = totals;
  return (
    <>
      <StatCard
        stats={[
          {
            label: t("reports.hours.counted"),
            value: formatCompactDuration(countedSeconds, i18n.language),
          },
          { label: t("reports.hours.shifts"), value: totals.countedShiftCount },
        ]}
      />
      {reviewShiftCount > 0 && (
        <Banner
          icon="alert-circle"
          title={t("reports.hours.review", {
            duration: formatDuration(reviewSeconds, i18n.language),
          })}
          message={t("reports.hours.reviewShifts", { count: reviewShiftCount })}
        />
      )}
      {openShiftCount > 0 && (
        <IconText icon="clock">{t("reports.hours.openShifts", { count: openShiftCount })}</IconText>
      )}
    </>
  );
}
