import { onlineManager } from "@tanstack/react-query";
import fc from "fast-check";

import { ApiError } from "@/lib/api/errors";

import { createQueuePhone, resetQueuePhones } from "./harness";

const GROUP_IDS = ["task-1", "task-2", "task-3"];
const LATENCY_MS = 200;

const actions = fc.array(
  fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...GROUP_IDS).map((groupId) => ({ groupId })) },
    fc.constantFrom("restart", "goOffline", "goOnline"),
    fc.integer({ min: 1, max: 3000 }),
  ),
  { maxLength: 40, size: "max" },
);
const outcomes = fc.array(
  fc.constantFrom("delivered", "requestDropped", "responseLost", "serverError"),
  { maxLength: 40, size: "max" },
);

test("every write arrives once and in its task's order, whatever the faults", async () => {
  jest.useFakeTimers();
  const property = fc.asyncProperty(actions, outcomes, async (actionList, outcomeList) => {
    const remainingOutcomes = [...outcomeList];
    // Like the server, this keeps the first write of each id.
    const receivedWrites = new Map<string, { groupId: string; text: string }>();
    const phone = await createQueuePhone({
      async send({ id, groupId, payload }) {
        const outcome = remainingOutcomes.shift() ?? "delivered";
        const isReceived = outcome === "delivered" || outcome === "responseLost";
        if (isReceived && !receivedWrites.has(id)) {
          receivedWrites.set(id, { groupId, text: payload.text });
        }
        await new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
        if (outcome === "serverError") throw new ApiError(500, "server_error");
        if (outcome !== "delivered") throw new ApiError(0, "timeout");
      },
    }).launch();

    const expectedWrites = [];
    for (const [index, action] of actionList.entries()) {
      if (typeof action === "object") {
        expectedWrites.push({ groupId: action.groupId, text: String(index) });
        await phone.enqueue(String(index), action.groupId);
      } else if (typeof action === "number") await jest.advanceTimersByTimeAsync(action);
      else if (action === "restart") await phone.launch();
      else onlineManager.setOnline(action === "goOnline");
    }
    onlineManager.setOnline(true);
    await jest.runAllTimersAsync();

    const sortByGroup = (writes: { groupId: string }[]) =>
      writes.sort((first, second) => first.groupId.localeCompare(second.groupId));
    expect(sortByGroup([...receivedWrites.values()])).toEqual(sortByGroup(expectedWrites));
    expect(phone.storedValues.size).toBe(0);
  });

  await fc.assert(property.afterEach(resetQueuePhones), { seed: 20270111, numRuns: 200 });
});
