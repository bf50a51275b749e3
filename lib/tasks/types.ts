import type { components } from "../api/schema";
import type { PhotoSource } from "../media/types";

type Schemas = components["schemas"];

export type ServerTask = Schemas["TaskResponse"];
export type TaskDay = Schemas["TaskDayResponse"];
export type TaskItem = Schemas["TaskItem"];
export type TaskStatus = Schemas["TaskStatus"];

/** The server's task with the changes that are still in the offline queue applied to it. */
export type Task = ServerTask & { photo: PhotoSource | null; hasUnsentChanges: boolean };
