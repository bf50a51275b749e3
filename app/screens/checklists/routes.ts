import { ChecklistEditorScreen } from "./ChecklistEditorScreen";
import { ChecklistsScreen } from "./ChecklistsScreen";

export const checklistScreens = {
  Checklists: ChecklistsScreen,
  ChecklistEditor: ChecklistEditorScreen,
};
