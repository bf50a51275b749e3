import type { ReadingPayload } from "@/lib/food-safety/readings";
import { i18n } from "@/lib/i18n";
import type { QueuedWrite } from "@/lib/offline-queue/types";
import { formatCelsius } from "@/lib/temperature";

import { storeTempLog } from "./cache";

export const logTemperatureWrite: QueuedWrite<ReadingPayload> = {
  kind: "temperatureLog",

  async send({ id, groupId, occurredAt, payload: { valueC, note } }, { api, queryClient }) {
    const body = { id, equipmentId: groupId, valueC, note, occurredAt };
    await storeTempLog(queryClient, await api.post("/temp-logs", { body, retry: false }));
  },

  describe: ({ unitName, valueC, note }) => ({
    title: `${unitName}: ${formatCelsius(valueC, i18n.language)}`,
    subtitle: note,
  }),
};
