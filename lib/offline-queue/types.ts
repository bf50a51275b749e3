import type { QueryClient } from "@tanstack/react-query";

import type { LocalFile } from "@/lib/adapters/types";
import type { ApiClient } from "@/lib/api/client";
import type { ApiError } from "@/lib/api/errors";

/** Stored on phones. A change to this shape or to a payload needs a new version and a migration. */
export const QUEUE_FORMAT_VERSION = 1;

export type QueueEntry<Payload = unknown> = {
  formatVersion: typeof QUEUE_FORMAT_VERSION;
  /** A UUID. Send it as the request's `id`, so that a replay creates nothing twice. */
  id: string;
  sequence: number;
  kind: string;
  locationId: string;
  /** The task or unit. Entries of one group are delivered strictly in order. */
  groupId: string;
  /** When the user acted, on the server's clock, in ISO 8601. */
  occurredAt: string;
  payload: Payload;
} & ({ status: "pending" } | { status: "rejected"; rejection: Pick<ApiError, "code" | "details"> });

export type NewQueueEntry<Payload> = Pick<
  QueueEntry<Payload>,
  "locationId" | "groupId" | "payload"
>;

export type SendContext<Payload> = {
  api: ApiClient;
  queryClient: QueryClient;
  /** Stores a finished step, such as an uploaded photo's path, so that a retry skips it. */
  savePayload(payload: Payload): Promise<void>;
  reportProgress(fraction: number): void;
};

/** One kind of write that goes through the queue. */
export type QueuedWrite<Payload = unknown> = {
  /** Stored with each entry: never rename it. */
  kind: string;
  /** Calls the API and puts the result into the cache. The entry is removed afterwards. */
  send(entry: QueueEntry<Payload>, context: SendContext<Payload>): Promise<void>;
  /**
   * Handles a 409, after which the entry is dropped: refreshes the cache and returns the text to
   * show, if any. Without this method a 409 rejects the entry like any other refusal.
   */
  resolveConflict?(
    entry: QueueEntry<Payload>,
    error: ApiError,
    context: SendContext<Payload>,
  ): Promise<string | undefined>;
  /** The entry's row in the list of unsent changes, in the current language. */
  describe(payload: Payload): { title: string; subtitle: string };
  /** Local files that the queue deletes once the entry is delivered or discarded. */
  listFiles?(payload: Payload): LocalFile[];
};

export type QueueState = {
  /** Oldest first. */
  entries: QueueEntry[];
  /** The entry being sent, and its upload progress from 0 to 1. */
  transfer: { entryId: string; progress: number } | null;
  /** The groups that are waiting to be retried after a failure. */
  backoffs: Record<string, { failureCount: number; retryAt: number }>;
};
