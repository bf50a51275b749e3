import type { TFunction } from "i18next";

import type { IconName } from "@/components/ui/Icon";
import { formatShortName } from "@/lib/format";
import type { Task, TaskStatus } from "@/lib/tasks/types";
import type { Tone } from "@/lib/theme";

/** The word is `t(`tasks.status.${status}`)`. */
export const TASK_STATUS_APPEARANCE: Record<TaskStatus, { icon: IconName; tone: Tone }> = {
  open: { icon: "clock", tone: "neutral" },
  overdue: { icon: "clock", tone: "danger" },
  done: { icon: "check-circle", tone: "success" },
  skipped: { icon: "skip-forward", tone: "neutral" },
};

type Assignment = Pick<Task, "assigneeId" | "assigneeKind" | "assigneeName" | "assigneeRoleTag">;

export function describeAssignee(
  task: Assignment,
  membershipId: string,
  t: TFunction,
): { icon: IconName; label: string } {
  const name = task.assigneeName ?? "";
  if (task.assigneeRoleTag) return { icon: "users", label: task.assigneeRoleTag };
  if (task.assigneeKind !== "person") {
    const icon = task.assigneeKind === "robot" ? "cpu" : "box";
    return { icon, label: t("tasks.forMachine", { name }) };
  }
  const isViewer = task.assigneeId === membershipId;
  return { icon: "user", label: isViewer ? t("common.you") : formatShortName(name) };
}
