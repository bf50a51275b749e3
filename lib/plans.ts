import type { Schemas } from "@/lib/api/types";

export type PlanUsage = Schemas["PlanUsage"];
export type Module = Schemas["Module"];

/** A lowered plan removes nobody, so usage can exceed the limit. */
export function isAtStaffLimit({ activePeopleCount, staffLimit }: PlanUsage): boolean {
  return activePeopleCount >= staffLimit;
}
