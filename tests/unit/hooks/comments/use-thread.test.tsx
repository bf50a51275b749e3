import { useIsFocused } from "@react-navigation/native";
import { focusManager, QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook } from "@testing-library/react-native";

import type { ThreadScope } from "@/hooks/comments/thread-queries";
import { useThread } from "@/hooks/comments/use-thread";
import { ApiError } from "@/lib/api/errors";
import { createQueryClient } from "@/lib/query/query-client";
import { createComment, createThread } from "@/tests/support/comment-factories";

jest.mock("@react-navigation/native", () => ({ useIsFocused: jest.fn() }));

const INTERVAL_MS = 2000;
const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  focusManager.setFocused(undefined);
  jest.useRealTimers();
});

async function renderThread(isFocused = true) {
  jest.mocked(useIsFocused).mockReturnValue(isFocused);
  const get = jest.fn().mockResolvedValue(createThread([createComment(7)]));
  const queryClient = createQueryClient();
  const scope = { api: { get }, queryClient, locationId: "location", taskId: "task" };
  const { result } = renderHook(
    () => useThread(scope as unknown as ThreadScope, INTERVAL_MS).data,
    {
      wrapper: ({ children }) => (
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      ),
    },
  );
  await advanceTime(1);
  get.mockClear();
  return { get, result };
}

test("a visible thread asks only for changes", async () => {
  const { get } = await renderThread();
  await advanceTime(INTERVAL_MS);
  expect(get.mock.calls).toEqual([
    [
      "/tasks/{task_id}/comments/changes",
      { params: { path: { task_id: "task" }, query: { since: 7 } } },
    ],
  ]);
});

test("a covered screen does not poll", async () => {
  const { get } = await renderThread(false);
  await advanceTime(5 * INTERVAL_MS);
  expect(get).not.toHaveBeenCalled();
});

test("an app in the background does not poll", async () => {
  const { get } = await renderThread();
  focusManager.setFocused(false);
  await advanceTime(5 * INTERVAL_MS);
  expect(get).not.toHaveBeenCalled();
});

test("a slow poll is not overlapped by the next", async () => {
  const { get } = await renderThread();
  get.mockReturnValue(new Promise(() => {}));
  await advanceTime(5 * INTERVAL_MS);
  expect(get).toHaveBeenCalledTimes(1);
});

test("a thread that is too far behind is replaced by the newest page", async () => {
  const { get, result } = await renderThread();
  const newest = createThread([createComment(900)], { nextCursor: "900" });
  get.mockRejectedValueOnce(new ApiError(409, "revision_expired")).mockResolvedValue(newest);
  await advanceTime(INTERVAL_MS + 10);
  expect(result.current).toEqual(newest);
});
