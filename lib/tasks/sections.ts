import { getTaskStatus, isFinished } from "./rules";
import type { Task } from "./types";

export type TaskSection = { tasks: Task[] } & (
  { kind: "overdue" | "finished" } | { kind: "due"; dueAt: string }
);

/** Splits one day's tasks, given in due order, into overdue, each due time, and finished. */
export function groupTasks(tasks: readonly Task[], now: number): TaskSection[] {
  const openTasks = tasks.filter((task) => getTaskStatus(task, now) === "open");
  const dueInstants = [...new Set(openTasks.map((task) => task.dueAt))];
  const sections: TaskSection[] = [
    { kind: "overdue", tasks: tasks.filter((task) => getTaskStatus(task, now) === "overdue") },
    ...dueInstants.map((dueAt) => ({
      kind: "due" as const,
      dueAt,
      tasks: openTasks.filter((task) => task.dueAt === dueAt),
    })),
    { kind: "finished", tasks: tasks.filter(isFinished) },
  ];
  return sections.filter((section) => section.tasks.length > 0);
}
