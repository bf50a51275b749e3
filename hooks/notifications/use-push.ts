import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { useApi } from "@/hooks/session/use-session";
import { useAdapters } from "@/lib/adapters/context";
import type { PushData } from "@/lib/adapters/types";
import { createLocationFilter } from "@/lib/query/query-client";
import { HOUR_MS } from "@/lib/time-zone";

import { notificationKeys } from "./use-notifications";
import { type NotificationLink, useOpenNotification } from "./use-open-notification";
import { usePushPermission } from "./use-push-permission";

/** Keeps the server's copy of the device token current. Signing out deletes it there. */
export function usePushRegistration(): void {
  const { t } = useTranslation();
  const { push } = useAdapters();
  const api = useApi();
  const permission = usePushPermission();
  const channelName = t("notifications.title");

  useEffect(() => {
    push.configure(channelName).catch(console.warn);
  }, [push, channelName]);

  // A query, so that it is tried again on reconnecting and on returning to the foreground.
  useQuery({
    queryKey: ["push-registration", permission],
    async queryFn() {
      if (permission !== "granted") await api.delete("/me/device");
      const device = permission === "granted" ? await push.getDeviceToken() : null;
      if (device) await api.put("/me/device", { body: device });
      return device;
    },
    enabled: permission !== undefined,
    staleTime: HOUR_MS,
    gcTime: 0,
    meta: { persistence: "never" },
  });
}

/** Opens tapped pushes, and refreshes the screens when one arrives. It needs a ready navigator. */
export function usePushEvents(): void {
  const { push } = useAdapters();
  const queryClient = useQueryClient();
  const openNotification = useOpenNotification();

  const receiveMessage = useEffectEvent((data: PushData) => {
    void queryClient.invalidateQueries({ queryKey: notificationKeys.all });
    void queryClient.invalidateQueries(createLocationFilter(String(data.locationId)));
  });
  const receiveTap = useEffectEvent((data: PushData) => openNotification(data as NotificationLink));

  useEffect(() => push.subscribeToMessages((data) => receiveMessage(data)), [push]);
  useEffect(() => push.subscribeToTaps((data) => receiveTap(data)), [push]);
}
