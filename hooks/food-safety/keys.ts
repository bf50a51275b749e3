export const foodSafetyKeys = {
  temperatures: (locationId: string) => ["food-safety", locationId, "temperatures"],
  units: (locationId: string) => [...foodSafetyKeys.temperatures(locationId), "units"],
  history: (locationId: string, equipmentId: string) => [
    ...foodSafetyKeys.temperatures(locationId),
    equipmentId,
  ],
  checks: (locationId: string, kind: string) => ["food-safety", locationId, "checks", kind],
};
