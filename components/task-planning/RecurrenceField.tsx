import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { FieldError } from "@/components/ui/FieldError";
import { IconText } from "@/components/ui/IconText";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Sheet } from "@/components/ui/Sheet";
import { formatWeekday } from "@/lib/format";
import { createRecurrence } from "@/lib/task-planning/schedule";
import type { Recurrence } from "@/lib/task-planning/types";
import { spacing } from "@/lib/theme";

const TYPES = ["none", "daily", "weekly", "monthly"] as const;
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const MONTH_DAYS = Array.from({ length: 31 }, (_, index) => index + 1);
const SHORTEST_MONTH_LENGTH = 28;

type RecurrenceProps = { value: Recurrence; onChange: (recurrence: Recurrence) => void };
type RecurrenceFieldProps = RecurrenceProps & { startDate: string; error?: string };

export function RecurrenceField({ startDate, error, ...props }: RecurrenceFieldProps) {
  const { t } = useTranslation();
  const { value, onChange } = props;
  const title = t("taskPlanning.repeat.title");
  return (
    <>
      <SectionHeader title={title} />
      <SegmentedControl
        accessibilityLabel={title}
        options={TYPES.map((type) => ({ value: type, label: t(`taskPlanning.repeat.${type}`) }))}
        value={value.type}
        onChange={(type) => type !== value.type && onChange(createRecurrence(type, startDate))}
      />
      {value.type === "weekly" && <WeekdayChips {...props} />}
      {value.type === "monthly" && <MonthDayRow {...props} />}
      <FieldError message={error} />
    </>
  );
}

function WeekdayChips({ value, onChange }: RecurrenceProps) {
  const { language } = useTranslation().i18n;
  const isSelected = (weekday: number) => value.weekdays?.includes(weekday) ?? false;

  function toggleWeekday(toggled: number) {
    const weekdays = WEEKDAYS.filter((weekday) => isSelected(weekday) !== (weekday === toggled));
    onChange({ ...value, weekdays });
  }

  return (
    <View style={styles.weekdays}>
      {WEEKDAYS.map((weekday) => (
        <Chip
          key={weekday}
          round
          label={formatWeekday(weekday, language, "short")}
          accessibilityLabel={formatWeekday(weekday, language)}
          selected={isSelected(weekday)}
          onPress={() => toggleWeekday(weekday)}
        />
      ))}
    </View>
  );
}

function MonthDayRow({ value, onChange }: RecurrenceProps) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const title = t("taskPlanning.repeat.monthDay");

  function selectMonthDay(monthDay: number) {
    onChange({ ...value, monthDay });
    setOpen(false);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="repeat"
          title={title}
          value={String(value.monthDay)}
          onPress={() => setOpen(true)}
        />
      </RowGroup>
      {(value.monthDay ?? 1) > SHORTEST_MONTH_LENGTH && (
        <IconText icon="info">{t("taskPlanning.repeat.shortMonthHint")}</IconText>
      )}
      <Sheet padded={false} visible={isOpen} onClose={() => setOpen(false)} title={title}>
        <View role="radiogroup" aria-label={title} style={styles.monthDays}>
          {MONTH_DAYS.map((monthDay) => (
            <View key={monthDay} style={styles.monthDay}>
              <Chip
                round
                role="radio"
                label={String(monthDay)}
                selected={monthDay === value.monthDay}
                onPress={() => selectMonthDay(monthDay)}
              />
            </View>
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  // Seven touch targets are wider than a 320 point screen's content, so they may enter the gutter.
  weekdays: {
    flexDirection: "row",
    justifyContent: "space-between",
    alignSelf: "center",
    minWidth: "100%",
  },
  monthDays: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.sm },
  // Seven columns, as in a calendar.
  monthDay: { width: "14.28%", alignItems: "center" },
});
