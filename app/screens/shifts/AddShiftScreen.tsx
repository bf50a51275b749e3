import type { StaticScreenProps } from "@react-navigation/native";

import { ShiftForm } from "@/components/shifts/ShiftForm";
import { useMembership } from "@/hooks/session/use-membership";
import { useAddShift } from "@/hooks/shifts/use-shift-changes";
import { useNow } from "@/hooks/use-now";
import { getDefaultTimeFields } from "@/lib/shifts/shift-times";

export function AddShiftScreen({ route }: StaticScreenProps<{ day: string }>) {
  const { location } = useMembership();
  const now = useNow();
  const addShift = useAddShift();
  return (
    <ShiftForm
      initialTimeFields={getDefaultTimeFields(route.params.day, now, location)}
      // The default has an end time, and the form cannot clear it.
      onSave={(values) => addShift.mutateAsync({ ...values, clockOutAt: values.clockOutAt! })}
    />
  );
}
