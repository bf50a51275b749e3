import { reconcileListedTask, storeTask } from "@/hooks/tasks/cache";
import { taskKeys } from "@/hooks/tasks/keys";
import { createQueryClient } from "@/lib/query/query-client";
import { createTask } from "@/tests/unit/lib/tasks/factories";

const OPEN_TASK = createTask({ locationId: "cafe", revision: 1 });
const DONE_TASK = createTask({ locationId: "cafe", revision: 2, status: "done" });

test("a write's result replaces the task in its day's list", () => {
  const queryClient = createQueryClient();
  const dayKey = taskKeys.day("cafe", OPEN_TASK.businessDay);
  queryClient.setQueryData(dayKey, { items: [OPEN_TASK] });

  storeTask(queryClient, DONE_TASK);

  expect(queryClient.getQueryData(dayKey)).toEqual({ items: [DONE_TASK] });
});

test.each([storeTask, reconcileListedTask])(
  "%p keeps a newer copy over a late response",
  (store) => {
    const queryClient = createQueryClient();
    storeTask(queryClient, DONE_TASK);

    expect(store(queryClient, OPEN_TASK)).toEqual(DONE_TASK);
  },
);

test("a fetched list updates a task that was opened earlier", () => {
  const queryClient = createQueryClient();
  storeTask(queryClient, OPEN_TASK);

  reconcileListedTask(queryClient, DONE_TASK);

  expect(queryClient.getQueryData(taskKeys.detail("cafe", DONE_TASK.id))).toEqual(DONE_TASK);
});
