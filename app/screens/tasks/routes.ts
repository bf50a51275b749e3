import { ComingDaysScreen } from "./ComingDaysScreen";
import { EarlierTasksScreen } from "./EarlierTasksScreen";
import { MissedTasksScreen } from "./MissedTasksScreen";
import { TaskDetailScreen } from "./TaskDetailScreen";

export const taskScreens = {
  TaskDetail: TaskDetailScreen,
  EarlierTasks: EarlierTasksScreen,
  MissedTasks: MissedTasksScreen,
  ComingDays: ComingDaysScreen,
};
