import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/Badge";
import type { Reading } from "@/lib/food-safety/readings";

const APPEARANCES = {
  pass: { tone: "success", icon: "check" },
  fail: { tone: "danger", icon: "alert-triangle" },
  mistake: { tone: "neutral", icon: "flag" },
} as const;

export function ReadingBadge({ reading }: { reading: Reading }) {
  const { t } = useTranslation();
  const result = reading.pass ? "pass" : "fail";
  const status = reading.mistake ? "mistake" : result;
  return <Badge {...APPEARANCES[status]} label={t(`foodSafety.results.${status}`)} />;
}
