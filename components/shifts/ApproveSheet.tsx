import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { useToast } from "@/components/ui/ToastProvider";
import { useMembershipAt } from "@/hooks/session/use-membership";
import { useApproveShift } from "@/hooks/shifts/use-shift-changes";
import { useNow } from "@/hooks/use-now";
import { formatDay, formatDuration } from "@/lib/format";
import { formatTimeRange, getWorkedSeconds } from "@/lib/shifts/hours";
import type { Shift } from "@/lib/shifts/types";

/** Null hides the sheet. */
type ApproveSheetProps = { shift: Shift | null; onClose: () => void };

/** Approval makes hours payable, so it first shows how many. */
export function ApproveSheet({ shift, onClose }: ApproveSheetProps) {
  const { t, i18n } = useTranslation();
  const toast = useToast();
  const now = useNow();
  const approveShift = useApproveShift();
  const { timezone } = useMembershipAt(shift?.locationId).location;
  const values = shift && {
    name: shift.memberName,
    day: formatDay(shift.businessDay, i18n.language, "short"),
    range: formatTimeRange(shift, timezone),
    duration: formatDuration(getWorkedSeconds(shift, now), i18n.language),
  };
  const textKey = shift?.voided ? "approveVoid" : "approve";

  return (
    <ConfirmSheet
      visible={shift !== null}
      onClose={onClose}
      title={t(`shifts.review.${textKey}Title`, { ...values })}
      message={t(`shifts.review.${textKey}Message`, { ...values })}
      confirmLabel={t("shifts.review.approve")}
      onConfirm={() => shift && approveShift.mutateAsync(shift)}
      onDone={() => toast.success(t("shifts.review.approved"))}
    />
  );
}
