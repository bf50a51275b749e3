import { MINUTE_MS } from "@/lib/time-zone";

const LATE_DELIVERY_MS = 10 * MINUTE_MS;

/** Whether a queued write reached the server so late that a record shows both times. */
export function isDeliveredLate(occurredAt: string, receivedAt: string): boolean {
  return Date.parse(receivedAt) - Date.parse(occurredAt) > LATE_DELIVERY_MS;
}
