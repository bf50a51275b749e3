import { z } from "zod";

import { MAX_NAME_LENGTH } from "./api/limits";
import type { Location, Schemas } from "./api/types";
import { formatCoordinates, parseCoordinates } from "./coordinates";
import { getGeofence } from "./geofence";
import { i18n } from "./i18n";
import { createRequiredTextSchema } from "./text-schema";

/** A pin can be moved but not removed, so `coordinates` may be empty only before the first one. */
export function createLocationFormSchema(hasPin: boolean) {
  return z.object({
    name: createRequiredTextSchema(MAX_NAME_LENGTH),
    coordinates: z
      .string()
      .trim()
      .refine((text) => parseCoordinates(text) !== null || (text === "" && !hasPin), {
        error: () => i18n.t("geofence.coordinatesInvalid"),
      }),
    radiusM: z.number(),
    dayStartHour: z.number(),
    timezone: z.string(),
    language: z.string(),
  });
}

export type LocationFormValues = z.infer<ReturnType<typeof createLocationFormSchema>>;

export function toLocationFormValues(location: Location): LocationFormValues {
  const { name, radiusM, dayStartHour, timezone, language } = location;
  const geofence = getGeofence(location);
  const coordinates = geofence ? formatCoordinates(geofence) : "";
  return { name, coordinates, radiusM, dayStartHour, timezone, language };
}

export function toLocationUpdate({
  coordinates,
  ...fields
}: LocationFormValues): Schemas["LocationUpdate"] {
  return { ...fields, ...parseCoordinates(coordinates) };
}
