import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { useApi } from "@/hooks/session/use-session";
import { useIsOnline } from "@/hooks/use-connection";

import { notificationKeys, useUnreadNotificationCount } from "./use-notifications";

/** Marks the notifications about the record on screen as read, however the user reached it. */
export function useMarkRecordRead(recordId: string): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const hasUnread = useUnreadNotificationCount() > 0;
  const { mutate: markRead } = useMutation({
    mutationFn: (id: string) =>
      api.put("/notifications/read", { params: { query: { recordId: id } } }),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: notificationKeys.all }),
  });

  useEffect(() => {
    if (hasUnread && isOnline) markRead(recordId);
  }, [hasUnread, isOnline, markRead, recordId]);
}
