import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { DetailHeader } from "@/components/navigation/DetailHeader";
import { QueryBoundary } from "@/components/query/QueryBoundary";
import { ExportFooter } from "@/components/reports/ExportFooter";
import { HoursSummary } from "@/components/reports/HoursSummary";
import { MemberFilterRow } from "@/components/reports/MemberFilterRow";
import { MemberHoursChart } from "@/components/reports/MemberHoursChart";
import { ReportContents } from "@/components/reports/ReportContents";
import { ReportFilters } from "@/components/reports/ReportFilters";
import { Banner } from "@/components/ui/Banner";
import { EmptyState } from "@/components/ui/EmptyState";
import { NoAccessState } from "@/components/ui/NoAccessState";
import { Screen } from "@/components/ui/Screen";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Skeleton } from "@/components/ui/Skeleton";
import { useExport } from "@/hooks/reports/use-export";
import { type HoursReport, useHoursReport } from "@/hooks/reports/use-hours-report";
import { useReportFilter } from "@/hooks/reports/use-report-filter";
import { useMembership } from "@/hooks/session/use-membership";
import { useBusinessDay } from "@/hooks/use-now";
import { REPORT_KINDS, type ReportFilter, type ReportKind } from "@/lib/reports/export-request";
import { describeRangeError } from "@/lib/reports/range";

export function ReportsScreen({ route }: StaticScreenProps<{ kind: ReportKind } | undefined>) {
  const { t } = useTranslation();
  const { isManager } = useMembership();
  const today = useBusinessDay();
  const [kind, setKind] = useState(route.params?.kind ?? "hours");
  const filterState = useReportFilter(kind);
  const { filter } = filterState;
  const rangeError = describeRangeError(filter);
  const showsHours = isManager && kind === "hours" && !rangeError;
  const query = useHoursReport(filter, showsHours);
  const unfilteredQuery = useHoursReport({ ...filter, member: undefined }, showsHours);
  const exportState = useExport(kind, filter);
  const header = <DetailHeader title={t("reports.title")} subtitle={filter.scopeName} />;

  if (!isManager) {
    return (
      <Screen header={header}>
        <NoAccessState />
      </Screen>
    );
  }

  return (
    <Screen
      scroll
      header={header}
      onRefresh={async () => showsHours && query.refetch()}
      footer={<ExportFooter exportState={exportState} disabled={Boolean(rangeError)} />}
    >
      <SegmentedControl
        accessibilityLabel={t("reports.title")}
        options={REPORT_KINDS.map((value) => ({ value, label: t(`reports.${value}.tab`) }))}
        value={kind}
        onChange={setKind}
      />
      <ReportFilters state={filterState} today={today}>
        {kind === "hours" && (
          <MemberFilterRow
            members={unfilteredQuery.data?.members ?? []}
            value={filter.member}
            onChange={filterState.setMember}
          />
        )}
      </ReportFilters>
      {rangeError && <Banner tone="danger" message={rangeError} />}
      {kind !== "hours" && <ReportContents kind={kind} />}
      {showsHours && (
        <QueryBoundary compact query={query} skeleton={<Skeleton shape="list" />}>
          {(report) => <HoursOverview report={report} filter={filter} />}
        </QueryBoundary>
      )}
    </Screen>
  );
}

function HoursOverview({ report, filter }: { report: HoursReport; filter: ReportFilter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (report.members.length === 0) {
    return (
      <EmptyState
        compact
        icon="clock"
        title={t("reports.hours.emptyTitle")}
        message={t("reports.hours.emptyMessage")}
      />
    );
  }
  return (
    <>
      <HoursSummary totals={report.totals} />
      <SectionHeader title={t("reports.hours.byMember")} />
      <MemberHoursChart
        members={report.members}
        onOpen={(member) => navigation.navigate("MemberHours", { ...filter, member })}
      />
    </>
  );
}
