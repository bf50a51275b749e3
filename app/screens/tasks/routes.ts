import { TaskDetailScreen } from "./TaskDetailScreen";

export const taskScreens = {
  TaskDetail: TaskDetailScreen,
};
