import type { QueuedWrite } from "@/lib/offline-queue/types";

export const taskWrites: QueuedWrite[] = [];
