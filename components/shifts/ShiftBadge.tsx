import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/Badge";
import type { ShiftLabel } from "@/lib/shifts/labels";

const APPEARANCES = {
  voided: { tone: "danger", icon: "slash" },
  needsReview: { tone: "warning", icon: "alert-triangle" },
  open: { tone: "success", icon: "clock" },
  manual: { tone: "neutral", icon: "edit-2" },
  corrected: { tone: "neutral", icon: "edit-3" },
  approved: { tone: "success", icon: "check" },
} as const;

export function ShiftBadge({ label }: { label: ShiftLabel }) {
  const { t } = useTranslation();
  return <Badge {...APPEARANCES[label]} label={t(`shifts.label.${label}`)} />;
}
