import type { Schemas } from "../api/types";
import type { PhotoSource } from "../media/types";

export type ServerTask = Schemas["TaskResponse"];
export type TaskDay = Schemas["TaskDayResponse"];
export type TaskItem = Schemas["TaskItem"];
export type TaskStatus = Schemas["TaskStatus"];

/** The server's task with the changes that are still in the offline queue applied to it. */
export type Task = ServerTask & {
  photo: PhotoSource | null;
  /** True while its changes wait for a connection or a retry. */
  hasDelayedChanges: boolean;
};
