import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DetailHeader } from "@/components/navigation/DetailHeader";
import { QueryBoundary } from "@/components/query/QueryBoundary";
import { ExportFooter } from "@/components/reports/ExportFooter";
import { HoursSummary } from "@/components/reports/HoursSummary";
import { ReportShiftCard } from "@/components/reports/ReportShiftCard";
import { listContentStyle, Screen } from "@/components/ui/Screen";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Skeleton } from "@/components/ui/Skeleton";
import { useExport } from "@/hooks/reports/use-export";
import { useHoursReport } from "@/hooks/reports/use-hours-report";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { formatDayRange } from "@/lib/format";
import type { ReportFilter } from "@/lib/reports/export-request";
import { spacing } from "@/lib/theme";

export function MemberHoursScreen({ route }: StaticScreenProps<Required<ReportFilter>>) {
  const filter = route.params;
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const query = useHoursReport(filter);
  const refreshProps = usePullToRefresh(query.refetch);
  const exportState = useExport("hours", filter);

  return (
    <Screen
      padded={false}
      header={
        <DetailHeader
          title={filter.member.displayName}
          subtitle={formatDayRange(filter.from, filter.to, i18n.language)}
        />
      }
      footer={<ExportFooter exportState={exportState} />}
    >
      <QueryBoundary query={query} skeleton={<Skeleton shape="detail" padded />}>
        {({ totals, shifts }) => (
          <FlashList
            {...refreshProps}
            data={shifts}
            keyExtractor={({ id }) => id}
            contentContainerStyle={listContentStyle}
            ListHeaderComponent={
              <View style={styles.header}>
                <HoursSummary totals={totals} />
                <SectionHeader title={t("reports.hours.shifts")} />
              </View>
            }
            renderItem={({ item }) => (
              <ReportShiftCard
                shift={item}
                showsLocation={filter.allLocations}
                onPress={() => navigation.navigate("ShiftDetail", { shiftId: item.id })}
              />
            )}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
});
