import type { OwnMembership, Schemas } from "./api/types";

export type LocationSummary = Schemas["LocationSummary"];
export type SetupStep = { name: "pin" | "team" | "task"; isDone: boolean };

/** Returns the set-up steps open to `role`, or null once all of them are done. */
export function getSetupSteps(
  { hasTeam, hasAnyTemplate }: LocationSummary,
  { role, location }: OwnMembership,
): SetupStep[] | null {
  const steps: SetupStep[] = [
    { name: "team", isDone: hasTeam },
    { name: "task", isDone: hasAnyTemplate },
  ];
  if (role === "owner") steps.unshift({ name: "pin", isDone: location.lat !== null });
  return steps.every((step) => step.isDone) ? null : steps;
}
