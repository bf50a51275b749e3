import { useTranslation } from "react-i18next";

import { DateTimeRow } from "@/components/ui/DateTimeRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { endsNextDay, type ShiftTimeFields } from "@/lib/shifts/shift-times";
import { type Instant, toWallClock } from "@/lib/time-zone";

type ShiftTimeRowsProps = {
  value: ShiftTimeFields;
  now: Instant;
  timeZone: string;
  onChange: (fields: ShiftTimeFields) => void;
};

export function ShiftTimeRows({ value, now, timeZone, onChange }: ShiftTimeRowsProps) {
  const { t } = useTranslation();
  const wallClockNow = toWallClock(now, timeZone);
  return (
    <RowGroup>
      <DateTimeRow
        mode="date"
        title={t("common.date")}
        value={value.day}
        maximumDate={wallClockNow.day}
        onChange={(day) => onChange({ ...value, day })}
      />
      <DateTimeRow
        mode="time"
        icon="log-in"
        title={t("shifts.editor.start")}
        value={value.startTime}
        onChange={(startTime) => onChange({ ...value, startTime })}
      />
      <DateTimeRow
        mode="time"
        icon="log-out"
        title={t("shifts.editor.finish")}
        subtitle={endsNextDay(value) ? t("shifts.editor.nextDay") : undefined}
        value={value.endTime ?? wallClockNow.time}
        valueLabel={value.endTime ?? t("shifts.detail.stillOpen")}
        onChange={(endTime) => onChange({ ...value, endTime })}
      />
    </RowGroup>
  );
}
