import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TASK_STATUS_APPEARANCE } from "@/components/tasks/appearance";
import { Avatar } from "@/components/ui/Avatar";
import { Badge } from "@/components/ui/Badge";
import { Chip } from "@/components/ui/Chip";
import { OptionSheet, type SheetOption } from "@/components/ui/OptionSheet";
import { useAssigneeOptions } from "@/hooks/task-planning/use-assignee-options";
import { useNow } from "@/hooks/use-now";
import { getAssignmentKey } from "@/lib/task-planning/assignment";
import { type DayFilter, filterByStatus } from "@/lib/task-planning/day-filter";
import type { Task } from "@/lib/tasks/types";
import { MAX_UNSEARCHABLE_COUNT } from "@/lib/text";
import { spacing } from "@/lib/theme";

const STATUSES = [null, "overdue", "open", "done", "skipped"] as const;

type DayFilterChipsProps = {
  /** The tasks that the status counts cover. */
  tasks: readonly Task[];
  value: DayFilter;
  onChange: (filter: DayFilter) => void;
};

export function DayFilterChips({ tasks, value, onChange }: DayFilterChipsProps) {
  const { t } = useTranslation();
  const now = useNow();
  const assignees = useAssigneeOptions(
    [value.assignment, ...tasks].map((assignment) => assignment?.assigneeRoleTag),
  );
  const everyoneOption = {
    value: null,
    label: t("taskPlanning.filter.everyone"),
    leading: <Avatar icon="grid" />,
  };

  return (
    <View style={styles.row}>
      <FilterChip
        title={t("taskPlanning.filter.status")}
        options={STATUSES.map((status) => ({
          value: status,
          label: status ? t(`tasks.status.${status}`) : t("taskPlanning.filter.anyStatus"),
          icon: status ? TASK_STATUS_APPEARANCE[status].icon : "grid",
          trailing: <Badge label={String(filterByStatus(tasks, status, now).length)} />,
        }))}
        value={value.status}
        onSelect={(status) => onChange({ ...value, status })}
      />
      <FilterChip
        title={t("taskPlanning.assignee.title")}
        options={[everyoneOption, ...assignees.options]}
        value={value.assignment && getAssignmentKey(value.assignment)}
        onSelect={(key) => onChange({ ...value, assignment: assignees.getAssignment(key) })}
      />
    </View>
  );
}

type FilterChipProps<Value> = {
  title: string;
  options: SheetOption<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
};

function FilterChip<Value extends string | null>(props: FilterChipProps<Value>) {
  const { title, options, value } = props;
  const [isOpen, setOpen] = useState(false);
  const label = options.find((option) => option.value === value)?.label ?? title;
  return (
    <>
      <Chip
        role="button"
        label={label}
        accessibilityLabel={`${title}: ${label}`}
        trailingIcon="chevron-down"
        selected={value !== null}
        onPress={() => setOpen(true)}
      />
      <OptionSheet
        {...props}
        visible={isOpen}
        onClose={() => setOpen(false)}
        searchable={options.length > MAX_UNSEARCHABLE_COUNT}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
