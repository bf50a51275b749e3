import { useTranslation } from "react-i18next";

import { StatCard } from "@/components/ui/StatCard";

import type { LocationOverview } from "./LocationOverviewCard";

export function OverviewTotals({ overviews }: { overviews: readonly LocationOverview[] }) {
  const { t } = useTranslation();
  const sumCounts = (getCount: (overview: LocationOverview) => number) =>
    overviews.reduce((total, overview) => total + getCount(overview), 0);
  const doneTaskCount = sumCounts((overview) => overview.doneTaskCount);
  const taskCount = sumCounts((overview) => overview.taskCount);
  return (
    <StatCard
      stats={[
        {
          label: t("locations.overview.totals.onShift"),
          value: sumCounts((overview) => overview.onShiftNames.length),
        },
        { label: t("locations.overview.totals.tasksDone"), value: `${doneTaskCount}/${taskCount}` },
        {
          label: t("locations.overview.totals.overdue"),
          value: sumCounts((overview) => overview.overdueTaskCount),
        },
      ]}
    />
  );
}
