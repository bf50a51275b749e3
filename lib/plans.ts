import type { components } from "@/lib/api/schema";

export type PlanUsage = components["schemas"]["PlanUsage"];
export type Module = components["schemas"]["Module"];

/** A lowered plan removes nobody, so usage can exceed the limit. */
export function isAtStaffLimit({ activePeopleCount, staffLimit }: PlanUsage): boolean {
  return activePeopleCount >= staffLimit;
}
