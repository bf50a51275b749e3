import {
  type InfiniteData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";

import { useApi } from "@/hooks/session/use-session";
import type { Schemas } from "@/lib/api/types";
import { getServerNow } from "@/lib/server-time";

export type ActivityItem = Schemas["NotificationResponse"];
type ActivityPages = InfiniteData<Schemas["Page_NotificationResponse_"]>;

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
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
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
    queryClient.setQueryData<ActivityPages>(
      notificationKeys.list,
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page) => ({ ...page, items: page.items.map(markItem) })),
        },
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
      const previousPages = queryClient.getQueryData<ActivityPages>(notificationKeys.list);
      markCachedItems(id);
      return { previousPages };
    },
    onError: (_error, _id, context) =>
      queryClient.setQueryData(notificationKeys.list, context?.previousPages),
  });
}
