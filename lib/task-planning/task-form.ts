import { z } from "zod";

import { MAX_TITLE_LENGTH } from "../api/limits";
import { type BusinessDaySettings, getBusinessDay } from "../business-day";
import { i18n } from "../i18n";
import type { Module } from "../plans";
import { createOptionalTextSchema, createRequiredTextSchema } from "../text-schema";
import { HOUR_MS, toWallClock } from "../time-zone";
import { createRecurrence } from "./schedule";
import type { Assignment, CheckKind, Recurrence, TaskTemplate } from "./types";

const MAX_DESCRIPTION_LENGTH = 2000;

const CHECK_MODULES: [CheckKind, Module][] = [
  ["cleaning", "cleaningSchedule"],
  ["safety", "safetyChecks"],
];

export const taskFormSchema = z
  .object({
    title: createRequiredTextSchema(MAX_TITLE_LENGTH),
    description: createOptionalTextSchema(MAX_DESCRIPTION_LENGTH),
    assignment: z.custom<Assignment | null>().refine((assignment) => assignment !== null, {
      error: () => i18n.t("taskPlanning.assignee.required"),
    }),
    startDate: z.string(),
    dueTime: z.string(),
    checklistId: z.string().nullable(),
    checkKind: z.custom<CheckKind | null>(),
    photoRequired: z.boolean(),
    recurrence: z
      .custom<Recurrence>()
      .refine(({ type, weekdays }) => type !== "weekly" || Boolean(weekdays?.length), {
        error: () => i18n.t("taskPlanning.repeat.weekdayRequired"),
      }),
  })
  .transform(({ assignment, ...fields }) => ({ ...fields, ...assignment }));

export type TaskFormValues = z.input<typeof taskFormSchema>;
export type TaskFields = z.output<typeof taskFormSchema>;

export function listEnabledCheckKinds(enabledModules: readonly Module[]): CheckKind[] {
  return CHECK_MODULES.filter(([, module]) => enabledModules.includes(module)).map(
    ([kind]) => kind,
  );
}

/** A one-off task, due at the first full hour that is more than an hour after `now`. */
export function createBlankValues(now: number, location: BusinessDaySettings): TaskFormValues {
  const instant = now + 2 * HOUR_MS;
  const startDate = getBusinessDay(instant, location);
  return {
    title: "",
    description: "",
    assignment: null,
    startDate,
    dueTime: `${toWallClock(instant, location.timezone).time.slice(0, 2)}:00`,
    checklistId: null,
    checkKind: null,
    photoRequired: false,
    recurrence: createRecurrence("none", startDate),
  };
}

export function getTemplateValues(template: TaskTemplate): TaskFormValues {
  return {
    title: template.title,
    description: template.description,
    assignment: { assigneeId: template.assigneeId, assigneeRoleTag: template.assigneeRoleTag },
    startDate: template.startDate,
    dueTime: template.dueTime,
    checklistId: template.checklistId,
    checkKind: template.checkKind,
    photoRequired: template.photoRequired,
    recurrence: template.recurrence,
  };
}

/** A copy starts no earlier than `today`, and drops a check kind whose module is off. */
export function createDuplicateValues(
  template: TaskTemplate,
  today: string,
  enabledModules: readonly Module[],
): TaskFormValues {
  const checkKinds = listEnabledCheckKinds(enabledModules);
  return {
    ...getTemplateValues(template),
    startDate: template.startDate > today ? template.startDate : today,
    checkKind: checkKinds.find((kind) => kind === template.checkKind) ?? null,
  };
}
