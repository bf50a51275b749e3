import type { StaticScreenProps } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { DetailHeader } from "@/components/navigation/DetailHeader";
import { QueryBoundary } from "@/components/query/QueryBoundary";
import { ShiftForm } from "@/components/shifts/ShiftForm";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { useMembershipAt } from "@/hooks/session/use-membership";
import { useCorrectShift } from "@/hooks/shifts/use-shift-changes";
import { useShift } from "@/hooks/shifts/use-shifts";
import { toTimeFields } from "@/lib/shifts/shift-times";
import type { Shift } from "@/lib/shifts/types";

export function CorrectShiftScreen({ route }: StaticScreenProps<{ shiftId: string }>) {
  const { t } = useTranslation();
  const query = useShift(route.params.shiftId);
  const correctShift = useCorrectShift(route.params.shiftId);
  // The form edits one up-to-date version of the shift, whatever later refreshes bring.
  const [shift, setShift] = useState<Shift>();
  if (!shift && query.data && !query.isFetching) setShift(query.data);
  const { timezone } = useMembershipAt(shift?.locationId).location;

  if (!shift) {
    const skeleton = <Skeleton count={3} />;
    return (
      <Screen header={<DetailHeader title={t("shifts.detail.correct")} />}>
        <QueryBoundary query={query} skeleton={skeleton}>
          {() => skeleton}
        </QueryBoundary>
      </Screen>
    );
  }
  return (
    <ShiftForm
      shift={shift}
      initialTimeFields={toTimeFields(shift, timezone)}
      // An unchanged time is left out, so it cannot undo another manager's correction.
      onSave={({ clockInAt, clockOutAt, reason }) =>
        correctShift.mutateAsync({
          clockInAt: clockInAt === shift.clockInAt ? null : clockInAt,
          clockOutAt: clockOutAt === shift.clockOutAt ? null : clockOutAt,
          reason,
        })
      }
    />
  );
}
