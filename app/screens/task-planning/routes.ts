import { checklistScreens } from "@/app/screens/checklists/routes";

import { ArchivedTemplatesScreen } from "./ArchivedTemplatesScreen";
import { TaskEditorScreen } from "./TaskEditorScreen";

export const taskPlanningScreens = {
  TaskEditor: TaskEditorScreen,
  ArchivedTemplates: ArchivedTemplatesScreen,
  ...checklistScreens,
};
