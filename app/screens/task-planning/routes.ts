import { TaskEditorScreen } from "./TaskEditorScreen";
import { ChecklistsScreen } from "./ChecklistsScreen";

export const taskPlanningScreens = {
  TaskEditor: TaskEditorScreen,
  Checklists: ChecklistsScreen,
};
