import { onlineManager } from "@tanstack/react-query";

import { ApiError } from "@/lib/api/errors";
import type { QueueEntry } from "@/lib/offline-queue/types";

import { createQueuePhone, type Note, resetQueuePhones } from "./harness";

const PHOTO = { directory: "document", path: "photo.jpg", mimeType: "image/jpeg" } as const;

beforeEach(() => jest.useFakeTimers());
afterEach(resetQueuePhones);

const runTimers = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

/** The server fails the texts in `failures`, once for each listed error. */
async function launchPhone(failures: Record<string, Error[]> = {}, overrides = {}) {
  const deliveredTexts: string[] = [];
  const phone = await createQueuePhone({
    async send({ payload }: QueueEntry<Note>) {
      const error = failures[payload.text]?.shift();
      if (error) throw error;
      deliveredTexts.push(payload.text);
    },
    ...overrides,
  }).launch();
  return { phone, deliveredTexts };
}

test("entries made offline are delivered in order after a restart", async () => {
  onlineManager.setOnline(false);
  const { phone, deliveredTexts } = await launchPhone();
  await Promise.all([phone.enqueue("a"), phone.enqueue("b", "task-2"), phone.enqueue("c")]);
  await phone.launch();
  onlineManager.setOnline(true);
  await runTimers();

  expect(deliveredTexts).toEqual(["a", "b", "c"]);
  expect(phone.storedValues.size).toBe(0);
});

test("an entry that cannot be stored is neither shown nor sent", async () => {
  const { phone, deliveredTexts } = await launchPhone();
  phone.storage.setItem.mockRejectedValueOnce(new Error("Disk full"));

  await expect(phone.enqueue("a")).rejects.toThrow("Disk full");
  expect([phone.getEntries(), deliveredTexts]).toEqual([[], []]);
});

test.each([0, 401, 429, 503])("an entry is sent again after status %i", async (status) => {
  const { phone, deliveredTexts } = await launchPhone({ a: [new ApiError(status, "failure")] });
  await phone.enqueue("a");
  await runTimers(1000);

  expect(deliveredTexts).toEqual(["a"]);
});

test("the retry delay doubles", async () => {
  const timeout = new ApiError(0, "timeout");
  const { phone, deliveredTexts } = await launchPhone({ a: [timeout, timeout] });
  await phone.enqueue("a");
  await runTimers(2999);
  expect(deliveredTexts).toEqual([]);

  await runTimers(1);
  expect(deliveredTexts).toEqual(["a"]);
});

test("a failing entry holds back only later entries of its own task", async () => {
  const { phone, deliveredTexts } = await launchPhone({ a: [new ApiError(500, "server_error")] });
  await Promise.all([phone.enqueue("a"), phone.enqueue("b"), phone.enqueue("c", "task-2")]);
  await runTimers(1000);

  expect(deliveredTexts).toEqual(["c", "a", "b"]);
});

test("a refused entry keeps its text and reason across a restart", async () => {
  const { phone } = await launchPhone({ a: [new ApiError(404, "not_found")] });
  await phone.enqueue("a");
  await runTimers();
  await phone.launch();
  await runTimers(60_000);

  expect(phone.getEntries()).toMatchObject([
    { status: "rejected", rejection: { code: "not_found" }, payload: { text: "a" } },
  ]);
});

test("a rejected entry can be retried", async () => {
  const { phone, deliveredTexts } = await launchPhone({ a: [new ApiError(403, "forbidden")] });
  const entry = await phone.enqueue("a");
  await runTimers();
  await phone.queue.retry(entry.id);
  await runTimers();

  expect(deliveredTexts).toEqual(["a"]);
});

test("a conflict drops the entry and reports the first writer's result", async () => {
  const { phone } = await launchPhone(
    { a: [new ApiError(409, "task_already_completed")] },
    { resolveConflict: async () => "Jonas was first" },
  );
  await phone.enqueue("a");
  await runTimers();

  expect(phone.getEntries()).toEqual([]);
  expect(phone.onConflict).toHaveBeenCalledWith("Jonas was first");
});

test("a conflict that the write does not resolve keeps the entry", async () => {
  const { phone } = await launchPhone({ a: [new ApiError(409, "id_conflict")] });
  await phone.enqueue("a");
  await runTimers();

  expect(phone.getEntries()).toMatchObject([{ status: "rejected" }]);
});

test("a photo is deleted only once its entry is delivered", async () => {
  const { phone } = await launchPhone({ a: [new ApiError(0, "timeout")] });
  await phone.enqueue("a", "task-1", PHOTO);
  await runTimers();
  expect(phone.deleteFile).not.toHaveBeenCalled();

  await runTimers(1000);
  expect(phone.deleteFile).toHaveBeenCalledWith(PHOTO);
});

test("a discarded entry is never sent", async () => {
  onlineManager.setOnline(false);
  const { phone, deliveredTexts } = await launchPhone();
  await phone.queue.discard((await phone.enqueue("a")).id);
  await phone.launch();
  onlineManager.setOnline(true);
  await runTimers();

  expect(deliveredTexts).toEqual([]);
});

test("an entry that is being sent cannot be discarded", async () => {
  const phone = await createQueuePhone({ send: () => new Promise(() => {}) }).launch();
  const entry = await phone.enqueue("a");

  expect(await phone.queue.discard(entry.id)).toBe(false);
});

test("a saved step is kept for the retry after a restart", async () => {
  const phone = await createQueuePhone({
    async send(_entry, { savePayload }) {
      await savePayload({ text: "uploaded" });
      throw new ApiError(0, "timeout");
    },
  }).launch();
  await phone.enqueue("a");
  await runTimers();
  onlineManager.setOnline(false);
  await phone.launch();

  expect(phone.getEntries()).toMatchObject([{ payload: { text: "uploaded" } }]);
});
