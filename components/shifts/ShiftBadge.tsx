import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/Badge";
import type { Shift } from "@/lib/shifts/types";

const APPEARANCES = {
  voided: { tone: "danger", icon: "slash" },
  needsReview: { tone: "warning", icon: "alert-triangle" },
  open: { tone: "success", icon: "clock" },
  manual: { tone: "neutral", icon: "edit-2" },
  corrected: { tone: "neutral", icon: "edit-3" },
  approved: { tone: "success", icon: "check" },
} as const;

export type ShiftLabel = keyof typeof APPEARANCES;

/** Returns the labels that apply to `shift`, the most important first. */
export function getShiftLabels(shift: Shift): ShiftLabel[] {
  const isReviewed = shift.flags.length > 0 && !shift.needsReview && !shift.voided;
  const isApplicable: Record<ShiftLabel, boolean> = {
    voided: shift.voided,
    needsReview: shift.needsReview,
    open: shift.clockOutAt === null,
    manual: shift.manual,
    corrected: shift.corrected,
    approved: isReviewed && !shift.corrected,
  };
  return (Object.keys(APPEARANCES) as ShiftLabel[]).filter((label) => isApplicable[label]);
}

export function ShiftBadge({ label }: { label: ShiftLabel }) {
  const { t } = useTranslation();
  return <Badge {...APPEARANCES[label]} label={t(`shifts.label.${label}`)} />;
}
