import { randomUUID } from "node:crypto";

import type { Comment, Thread } from "@/lib/comments/types";

import type { Api } from "./server-api";

/** The thread of one of today's demo tasks, as the user of `api` sees it. */
export async function findDemoThread(api: Api, title = "Open the espresso bar") {
  const [{ locationId }] = (await api.get("/me")).memberships;
  const { items } = await api.get(`/tasks?locationId=${locationId}`);
  const taskId: string = items.find((task: { title: string }) => task.title === title).id;
  const path = `/tasks/${taskId}/comments`;
  const load = () => api.get<Thread>(path);

  return {
    taskId,
    locationId,
    /** The data of a push that opens the thread. */
    push: { id: randomUUID(), kind: "comment", locationId, taskId },
    load,
    listTexts: async () => (await load()).items.map((comment) => comment.text),
    post: (text: string, fields = {}) =>
      api.post<Comment>(path, { id: randomUUID(), text, ...fields }),
  };
}
