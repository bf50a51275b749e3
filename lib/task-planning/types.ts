import type { Schemas } from "../api/types";

export type TaskTemplate = Schemas["TaskTemplateResponse"];
export type Recurrence = TaskTemplate["recurrence"];
export type CheckKind = Schemas["CheckKind"];
export type Schedule = Pick<TaskTemplate, "startDate" | "dueTime" | "recurrence">;

/** Exactly one of the two is set. */
export type Assignment = Pick<TaskTemplate, "assigneeId" | "assigneeRoleTag">;
