import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { addDays } from "@/lib/business-day";
import { formatDay, getFirstName } from "@/lib/format";
import type { Shift } from "@/lib/shifts/types";

type ReviewSummaryCardProps = {
  reviewCount: number;
  latestShift: Shift;
  today: string;
  onPress: () => void;
};

export function ReviewSummaryCard({
  reviewCount,
  latestShift,
  today,
  onPress,
}: ReviewSummaryCardProps) {
  const { t, i18n } = useTranslation();
  const { businessDay, memberName, flags } = latestShift;
  const [flag = "long"] = flags;
  // A Lithuanian weekday would need the accusative case, so it gets the date.
  const isWeekdayClear = businessDay > addDays(today, -7) && i18n.language === "en";
  const values = {
    name: getFirstName(memberName),
    day: formatDay(businessDay, i18n.language, isWeekdayClear ? "weekday" : "short"),
    flag: t(`shifts.flag.${flag}`).toLowerCase(),
  };
  return (
    <Card tone="warning" statusBar="warning" padding="compact" chevron onPress={onPress}>
      <Text variant="rowTitle" tone="warning">
        {t("shifts.attendance.reviewCount", { count: reviewCount })}
      </Text>
      <Text variant="metadata" tone="warning">
        {t(
          `shifts.attendance.${flag === "autoClosed" ? "forgotClockOut" : "reviewSummary"}`,
          values,
        )}
      </Text>
    </Card>
  );
}
