import { useTranslation } from "react-i18next";

import { Avatar } from "@/components/ui/Avatar";
import { Badge } from "@/components/ui/Badge";
import { ListRow } from "@/components/ui/ListRow";
import { formatCompactDuration, formatDay, formatRelativeDateTime } from "@/lib/format";
import { formatTimeRange, getWorkedSeconds } from "@/lib/shifts/hours";
import { getShiftLabels } from "@/lib/shifts/labels";
import type { Shift } from "@/lib/shifts/types";
import type { Instant } from "@/lib/time-zone";

import { ShiftBadge } from "./ShiftBadge";

type ShiftRowProps = {
  shift: Shift;
  /** A team's list names the member, and one member's list names the day. */
  heading: "member" | "day";
  now: Instant;
  timeZone: string;
  onPress: (shift: Shift) => void;
};

export function ShiftRow({ shift, heading, now, timeZone, onPress }: ShiftRowProps) {
  const { t, i18n } = useTranslation();
  const durationText = formatCompactDuration(getWorkedSeconds(shift, now), i18n.language);
  const [label] = getShiftLabels(shift);
  const rowProps = {
    title: heading === "member" ? shift.memberName : formatDay(shift.businessDay, i18n.language),
    leading: heading === "member" && <Avatar name={shift.memberName} size="small" />,
    chevron: false,
    onPress: () => onPress(shift),
  };

  if (shift.clockOutAt === null) {
    const time = formatRelativeDateTime(shift.clockInAt, now, timeZone, i18n.language);
    return (
      <ListRow
        {...rowProps}
        subtitle={t("shifts.since", { time: time.toLowerCase() })}
        trailing={<Badge tone="success" icon="clock" label={durationText} />}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      subtitle={formatTimeRange(shift, timeZone)}
      trailing={label && <ShiftBadge label={label} />}
      value={shift.voided ? undefined : durationText}
      emphasizeValue
    />
  );
}
