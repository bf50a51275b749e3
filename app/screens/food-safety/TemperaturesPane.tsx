import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { UnitCard } from "@/components/food-safety/UnitCard";
import { QueryBoundary } from "@/components/query/QueryBoundary";
import { EmptyState } from "@/components/ui/EmptyState";
import { listContentStyle } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { useLogSheet } from "@/hooks/food-safety/use-log-sheet";
import { useReadings, useTemperatureUnits } from "@/hooks/food-safety/use-temperatures";
import { useMembership } from "@/hooks/session/use-membership";
import { useNow } from "@/hooks/use-now";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import type { TemperatureUnit } from "@/lib/food-safety/readings";
import { spacing } from "@/lib/theme";

export function TemperaturesPane() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isManager } = useMembership();
  const query = useTemperatureUnits();
  const refreshProps = usePullToRefresh(query.refetch);
  const { openLogSheet, logSheet } = useLogSheet();
  useRefetchOnFocus(query);

  const addAction = {
    label: t("foodSafety.noUnits.action"),
    icon: "plus",
    onPress: () => navigation.navigate("MachineEditor", { kind: "equipment" }),
  } as const;

  return (
    <>
      <QueryBoundary query={query} skeleton={<Skeleton shape="cards" padded />}>
        {(units) => (
          <FlatList
            {...refreshProps}
            data={units}
            contentContainerStyle={[listContentStyle, styles.list]}
            renderItem={({ item }) => <UnitItem unit={item} onLog={() => openLogSheet(item)} />}
            ListEmptyComponent={
              <EmptyState
                icon="thermometer"
                title={t("foodSafety.noUnits.title")}
                message={t(`foodSafety.noUnits.${isManager ? "manager" : "staff"}`)}
                action={isManager ? addAction : undefined}
              />
            }
          />
        )}
      </QueryBoundary>
      {logSheet}
    </>
  );
}

function UnitItem({ unit, onLog }: { unit: TemperatureUnit; onLog: () => void }) {
  const navigation = useNavigation();
  return (
    <UnitCard
      unit={unit}
      readings={useReadings(unit.id, unit.recentLogs)}
      now={useNow()}
      location={useMembership().location}
      onOpen={() => navigation.navigate("TemperatureUnit", { equipmentId: unit.id })}
      onLog={onLog}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: spacing.md },
});
