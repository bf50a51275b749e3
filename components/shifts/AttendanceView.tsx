import { RefreshControl, ScrollView, StyleSheet } from "react-native";

import { QueryBoundary } from "@/components/query/QueryBoundary";
import { DayStepper } from "@/components/ui/DayStepper";
import { listContentStyle } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { useAttendance } from "@/hooks/shifts/use-shifts";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import type { useSelectedDay } from "@/hooks/use-selected-day";
import { spacing } from "@/lib/theme";

import { AttendanceLists } from "./AttendanceLists";

/** The Attendance half of the Team tab. It scrolls itself, inside `<Screen padded={false}>`. */
export function AttendanceView({ day, today, selectDay }: ReturnType<typeof useSelectedDay>) {
  const query = useAttendance(day);
  const refreshProps = usePullToRefresh(query.refetch);
  useRefetchOnFocus(query);

  return (
    <ScrollView
      refreshControl={<RefreshControl {...refreshProps} />}
      contentContainerStyle={[listContentStyle, styles.content]}
    >
      <DayStepper value={day} today={today} maximumDate={today} onChange={selectDay} />
      <QueryBoundary query={query} skeleton={<Skeleton shape="detail" />}>
        {(attendance) => <AttendanceLists attendance={attendance} today={today} />}
      </QueryBoundary>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
});
