import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { RefreshControl, ScrollView, StyleSheet, View } from "react-native";

import { QueryBoundary } from "@/components/query/QueryBoundary";
import { DayStepper } from "@/components/ui/DayStepper";
import { IconButton } from "@/components/ui/IconButton";
import { listContentStyle } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { useAttendance } from "@/hooks/shifts/use-shifts";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { useSelectedDay } from "@/hooks/use-selected-day";
import { spacing } from "@/lib/theme";

import { AttendanceLists } from "./AttendanceLists";

/** The Attendance half of the Team tab. It scrolls itself, inside `<Screen padded={false}>`. */
export function AttendanceView() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { day, today, selectDay } = useSelectedDay();
  const query = useAttendance(day);
  const refreshProps = usePullToRefresh(query.refetch);
  useRefetchOnFocus(query);

  return (
    <ScrollView
      refreshControl={<RefreshControl {...refreshProps} />}
      contentContainerStyle={[listContentStyle, styles.content]}
    >
      <View style={styles.toolbar}>
        <View style={styles.stepper}>
          <DayStepper value={day} today={today} maximumDate={today} onChange={selectDay} />
        </View>
        <IconButton
          icon="plus"
          variant="brand"
          label={t("shifts.editor.addTitle")}
          onPress={() => navigation.navigate("AddShift", { day })}
        />
      </View>
      <QueryBoundary query={query} skeleton={<Skeleton shape="detail" />}>
        {(attendance) => <AttendanceLists attendance={attendance} today={today} />}
      </QueryBoundary>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
  toolbar: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  stepper: { flex: 1 },
});
