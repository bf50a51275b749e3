import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/ListRow";
import { ReasonSheet } from "@/components/ui/ReasonSheet";
import { RowGroup } from "@/components/ui/RowGroup";
import { useToast } from "@/components/ui/ToastProvider";
import { useEndShift } from "@/hooks/shifts/use-shift-changes";
import type { Shift } from "@/lib/shifts/types";

export function ShiftManagerActions({ shift }: { shift: Shift }) {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const clockOut = useEndShift(shift.id, "clock-out");
  const voidShift = useEndShift(shift.id, "void");
  const [visibleSheet, setVisibleSheet] = useState<"clockOut" | "void" | null>(null);
  const closeSheet = () => setVisibleSheet(null);

  return (
    <>
      {!shift.voided && (
        <RowGroup>
          <ListRow
            icon="edit-3"
            title={t("shifts.detail.correct")}
            onPress={() => navigation.navigate("CorrectShift", { shiftId: shift.id })}
          />
          {shift.clockOutAt === null && (
            <ListRow
              icon="log-out"
              title={t("shifts.detail.clockOutMember")}
              onPress={() => setVisibleSheet("clockOut")}
            />
          )}
          <ListRow
            destructive
            icon="slash"
            title={t("shifts.detail.void")}
            onPress={() => setVisibleSheet("void")}
          />
        </RowGroup>
      )}
      <ReasonSheet
        visible={visibleSheet === "clockOut"}
        onClose={closeSheet}
        title={t("shifts.detail.clockOutTitle", { name: shift.memberName })}
        message={t("shifts.detail.clockOutMessage")}
        confirmLabel={t("shifts.detail.clockOutMember")}
        onConfirm={clockOut.mutateAsync}
        onDone={() => toast.success(t("shifts.detail.clockedOut"))}
      />
      <ReasonSheet
        destructive
        visible={visibleSheet === "void"}
        onClose={closeSheet}
        title={t("shifts.detail.voidTitle")}
        message={t("shifts.detail.voidMessage")}
        confirmLabel={t("shifts.detail.void")}
        onConfirm={voidShift.mutateAsync}
        onDone={() => toast.success(t("shifts.detail.voided"))}
      />
    </>
  );
}
