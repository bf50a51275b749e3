import type { StaticScreenProps } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { DetailHeader } from "@/components/navigation/DetailHeader";
import { QueryBoundary } from "@/components/query/QueryBoundary";
import { ApproveSheet } from "@/components/shifts/ApproveSheet";
import { ShiftHistory } from "@/components/shifts/ShiftHistory";
import { ShiftManagerActions } from "@/components/shifts/ShiftManagerActions";
import { ShiftSummary } from "@/components/shifts/ShiftSummary";
import { Button } from "@/components/ui/Button";
import { ReasonSheet } from "@/components/ui/ReasonSheet";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { useToast } from "@/components/ui/ToastProvider";
import { useMarkRecordRead } from "@/hooks/notifications/use-mark-record-read";
import { useMembershipAt } from "@/hooks/session/use-membership";
import { useSaveShiftNote } from "@/hooks/shifts/use-shift-changes";
import { useShift } from "@/hooks/shifts/use-shifts";
import { useNow } from "@/hooks/use-now";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { hasAutomaticFinish, TIMER_STEP_MS } from "@/lib/shifts/hours";

export function ShiftDetailScreen({ route }: StaticScreenProps<{ shiftId: string }>) {
  const { t } = useTranslation();
  const toast = useToast();
  const query = useShift(route.params.shiftId);
  useMarkRecordRead(route.params.shiftId);
  const saveNote = useSaveShiftNote(route.params.shiftId);
  const shift = query.data;
  const { id: membershipId, role, location } = useMembershipAt(shift?.locationId);
  const now = useNow(TIMER_STEP_MS);
  const [visibleSheet, setVisibleSheet] = useState<"approve" | "note" | null>(null);
  const closeSheet = () => setVisibleSheet(null);
  useRefetchOnFocus(query);

  function renderMainAction() {
    if (shift?.canApprove) {
      return (
        <Button
          variant={hasAutomaticFinish(shift) ? "secondary" : "primary"}
          icon="check"
          label={t("shifts.review.approve")}
          onPress={() => setVisibleSheet("approve")}
        />
      );
    }
    if (!shift?.needsReview || shift.membershipId !== membershipId) return null;
    const label = t(shift.memberNote ? "shifts.note.replace" : "shifts.note.add");
    return <Button icon="message-square" label={label} onPress={() => setVisibleSheet("note")} />;
  }

  return (
    <Screen
      scroll
      onRefresh={query.refetch}
      header={
        <DetailHeader
          title={shift?.memberName ?? t("shifts.detail.title")}
          subtitle={location.name}
        />
      }
      footer={renderMainAction()}
    >
      <QueryBoundary query={query} skeleton={<Skeleton shape="detail" />}>
        {(detail) => (
          <>
            <ShiftSummary shift={detail} now={now} timeZone={location.timezone} />
            {role !== "staff" && <ShiftManagerActions shift={detail} />}
            <ShiftHistory events={detail.events} timeZone={location.timezone} />
          </>
        )}
      </QueryBoundary>
      <ApproveSheet
        shift={visibleSheet === "approve" ? (shift ?? null) : null}
        onClose={closeSheet}
      />
      <ReasonSheet
        visible={visibleSheet === "note"}
        onClose={closeSheet}
        title={t("shifts.note.heading")}
        label={t("shifts.note.label")}
        placeholder={t("shifts.note.placeholder")}
        confirmLabel={t("common.save")}
        onConfirm={saveNote.mutateAsync}
        onDone={() => toast.success(t("shifts.note.saved"))}
      />
    </Screen>
  );
}
