import { focusManager } from "@tanstack/react-query";
import { useCallback, useSyncExternalStore } from "react";

import { getBusinessDay } from "@/lib/business-day";
import { getServerNow, serverTimeOffset } from "@/lib/server-time";
import { MINUTE_MS } from "@/lib/time-zone";

import { useMembership } from "./session/use-membership";

const POLL_INTERVAL_MS = 1000;

function subscribeToTime(listener: () => void) {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  const unsubscribeFromOffset = serverTimeOffset.subscribe(listener);
  const unsubscribeFromFocus = focusManager.subscribe(listener);
  return () => {
    clearInterval(timer);
    unsubscribeFromOffset();
    unsubscribeFromFocus();
  };
}

/** Server time in epoch milliseconds, rounded down to `stepMs`. It re-renders once a step. */
export function useNow(stepMs = MINUTE_MS): number {
  const getSnapshot = useCallback(() => Math.floor(getServerNow() / stepMs) * stepMs, [stepMs]);
  return useSyncExternalStore(subscribeToTime, getSnapshot);
}

/** The selected location's current business day. It rolls over while the screen is open. */
export function useBusinessDay(): string {
  return getBusinessDay(useNow(), useMembership().location);
}
