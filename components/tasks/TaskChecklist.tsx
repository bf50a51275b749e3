import type { Ref } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { formatSignOff, type TaskViewer } from "@/lib/tasks/labels";
import { countCheckedItems } from "@/lib/tasks/rules";
import type { Task, TaskItem } from "@/lib/tasks/types";

import { RequirementLabel } from "./RequirementLabel";

type TaskChecklistProps = {
  task: Task;
  viewer: TaskViewer;
  editable: boolean;
  onCheck: (item: TaskItem, checked: boolean) => void;
  /** Attached to the first required item that is unchecked. */
  missingItemRef?: Ref<View>;
  /** Shows the missing items in red, after a tap on the blocked Complete button. */
  highlightMissing: boolean;
};

export function TaskChecklist(props: TaskChecklistProps) {
  const { t, i18n } = useTranslation();
  const { task, viewer, editable, onCheck, missingItemRef, highlightMissing } = props;
  const items = task.checklistItems;
  const firstMissingItem = items.find((item) => item.required && !item.checkedBy);

  return (
    <>
      <SectionHeader
        title={t(task.status === "done" ? "tasks.detail.signOffs" : "tasks.detail.checklist")}
        detail={t("tasks.fraction", { part: countCheckedItems(task), total: items.length })}
      />
      <RowGroup>
        {items.map((item) => {
          const signOff = { by: item.checkedBy, name: item.checkedByName, at: item.checkedAt };
          return (
            <View
              key={item.id}
              collapsable={false}
              ref={item === firstMissingItem ? missingItemRef : undefined}
            >
              <ListRow
                title={item.text}
                subtitle={formatSignOff(signOff, task, viewer, t, i18n.language)}
                trailing={
                  !item.checkedBy && (
                    <RequirementLabel required={item.required} highlighted={highlightMissing} />
                  )
                }
                checkbox={{
                  value: item.checkedBy !== null,
                  onChange: (checked) => onCheck(item, checked),
                }}
                disabled={!editable}
              />
            </View>
          );
        })}
      </RowGroup>
    </>
  );
}
