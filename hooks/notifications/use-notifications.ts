import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { useApi } from "@/hooks/session/use-session";
import {
  CURSOR_QUERY_OPTIONS,
  listPageItems,
  mapPageItems,
  type Pages,
} from "@/lib/api/pagination";
import type { Schemas } from "@/lib/api/types";
import { getServerNow } from "@/lib/server-time";

export type ActivityItem = Schemas["NotificationResponse"];

const UNREAD_POLL_INTERVAL_MS = 30_000;

export const notificationKeys = {
  all: ["notifications"],
  list: ["notifications", "list"],
  unreadCount: ["notifications", "unread-count"],
};

export function useNotifications() {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: notificationKeys.list,
    queryFn: ({ pageParam }) =>
      api.get("/notifications", { params: { query: { cursor: pageParam } } }),
    ...CURSOR_QUERY_OPTIONS,
    select: listPageItems,
    staleTime: 0,
  });
}

export function useUnreadNotificationCount(): number {
  const api = useApi();
  const { data } = useQuery({
    queryKey: notificationKeys.unreadCount,
    queryFn: () => api.get("/notifications/unread-count"),
    refetchInterval: UNREAD_POLL_INTERVAL_MS,
  });
  return data?.unreadCount ?? 0;
}

/** Marks one notification read, or all of them when the id is null. */
export function useMarkNotificationsRead() {
  const api = useApi();
  const queryClient = useQueryClient();

  function markCachedItems(id: string | null) {
    const readAt = new Date(getServerNow()).toISOString();
    const markItem = (item: ActivityItem) =>
      id === null || item.id === id ? { ...item, readAt: item.readAt ?? readAt } : item;
    queryClient.setQueryData<Pages<ActivityItem>>(
      notificationKeys.list,
      (data) => data && mapPageItems(data, markItem),
    );
  }

  return useMutation({
    mutationFn: (id: string | null) =>
      id === null
        ? api.put("/notifications/read")
        : api.put("/notifications/{notification_id}/read", {
            params: { path: { notification_id: id } },
          }),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: notificationKeys.all }),
    onMutate(id) {
      const previousPages = queryClient.getQueryData<Pages<ActivityItem>>(notificationKeys.list);
      markCachedItems(id);
      return { previousPages };
    },
    onError: (_error, _id, context) =>
      queryClient.setQueryData(notificationKeys.list, context?.previousPages),
  });
}
