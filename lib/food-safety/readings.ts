import type { Schemas } from "@/lib/api/types";
import { type BusinessDaySettings, getBusinessDay } from "@/lib/business-day";
import type { QueueEntry } from "@/lib/offline-queue/types";
import { isWithinLimits, type TemperatureLimits } from "@/lib/temperature";

export type TempLog = Schemas["TempLogResponse"];
export type TemperatureUnit = Schemas["TemperatureUnitResponse"];

/** The payload of a queued reading. Its entry's `groupId` is the equipment id. */
export type ReadingPayload = TemperatureLimits & { unitName: string; valueC: number; note: string };

/** A reading on the server, or one still in the queue. */
export type Reading = Omit<TempLog, "locationId" | "equipmentId" | "loggedBy" | "receivedAt"> & {
  receivedAt?: string;
  queueEntry?: QueueEntry<ReadingPayload>;
};

export const TREND_LENGTH = 7;

export function toQueuedReading(
  queueEntry: QueueEntry<ReadingPayload>,
  author: { displayName: string; location: BusinessDaySettings },
): Reading {
  const { valueC, minC, maxC, note } = queueEntry.payload;
  return {
    id: queueEntry.id,
    valueC,
    minC,
    maxC,
    note,
    pass: isWithinLimits(valueC, queueEntry.payload),
    businessDay: getBusinessDay(queueEntry.occurredAt, author.location),
    loggedAt: queueEntry.occurredAt,
    loggedByName: author.displayName,
    mistake: null,
    queueEntry,
  };
}

/** Returns each id once, newest first. Of two with the same id, the later argument wins. */
export function mergeReadings<Item extends Pick<Reading, "id" | "loggedAt">>(
  ...lists: (readonly Item[])[]
): Item[] {
  const itemsById = new Map(lists.flat().map((item) => [item.id, item]));
  return [...itemsById.values()].sort(
    (first, second) => Date.parse(second.loggedAt) - Date.parse(first.loggedAt),
  );
}
