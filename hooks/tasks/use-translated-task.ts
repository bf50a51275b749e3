import { useRecordTranslation } from "@/hooks/translation/use-record-translation";
import type { Task } from "@/lib/tasks/types";

/** The task with its texts in the language that the user asked for, or as written until they do. */
export function useTranslatedTask(original: Task) {
  const { id, title, description, checklistItems } = original;
  const content = [title, description, ...checklistItems.map((item) => item.text)].join("\n");
  const translation = useRecordTranslation({ kind: "task", id, content });
  const { result } = translation;
  if (!result) return { task: original, translation };

  const task: Task = {
    ...original,
    title: result.title ?? title,
    description: result.text,
    checklistItems: checklistItems.map((item) => ({
      ...item,
      text: result.itemTexts[item.id] ?? item.text,
    })),
  };
  return { task, translation };
}
