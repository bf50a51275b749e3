import type { Shift } from "./types";

/** The most important first. */
const SHIFT_LABELS = ["voided", "needsReview", "open", "manual", "corrected", "approved"] as const;

export type ShiftLabel = (typeof SHIFT_LABELS)[number];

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
  return SHIFT_LABELS.filter((label) => isApplicable[label]);
}
