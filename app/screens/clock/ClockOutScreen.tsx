import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ClockOutForm } from "@/components/clock/ClockOutForm";
import { QueryBoundary } from "@/components/query/QueryBoundary";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { StackHeader } from "@/components/ui/StackHeader";
import { useCurrentShift } from "@/hooks/clock/use-clock";

export function ClockOutScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useCurrentShift();
  // Kept once known, so the form stays while the screen closes after clocking out.
  const [shift, setShift] = useState(query.data);
  if (query.data && query.data !== shift) setShift(query.data);

  if (shift) return <ClockOutForm shift={shift} />;
  return (
    <Screen scroll header={<StackHeader title={t("clock.clockOut")} />}>
      <QueryBoundary query={query} skeleton={<Skeleton shape="detail" />}>
        {() => (
          <EmptyState
            icon="moon"
            title={t("clock.out.noShiftTitle")}
            message={t("clock.out.noShiftMessage")}
            action={{
              label: t("shifts.myHours.title"),
              onPress: () => navigation.navigate("MyHours"),
            }}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
