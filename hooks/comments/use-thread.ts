import { useIsFocused } from "@react-navigation/native";
import { focusManager, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";

import { useMembership } from "@/hooks/session/use-membership";
import { useApi } from "@/hooks/session/use-session";
import { useIsOnline } from "@/hooks/use-connection";
import { isAccessError } from "@/lib/api/errors";

import {
  fetchCurrentThread,
  getAudienceOptions,
  getThreadKey,
  getThreadOptions,
  type ThreadScope,
  updateCachedThread,
} from "./thread-queries";

export function useThreadScope(taskId: string): ThreadScope {
  const api = useApi();
  const queryClient = useQueryClient();
  const { locationId } = useMembership();
  return useMemo(
    () => ({ api, queryClient, locationId, taskId }),
    [api, queryClient, locationId, taskId],
  );
}

async function pollThread(scope: ThreadScope) {
  try {
    const thread = await fetchCurrentThread(scope);
    updateCachedThread(scope, () => thread);
  } catch (error) {
    // The query then shows that access has ended. After any other failure the next poll follows.
    if (isAccessError(error))
      await scope.queryClient.refetchQueries({ queryKey: getThreadKey(scope) });
  }
}

/**
 * A task's thread, polled while the screen is visible. `refetchInterval` is not used, because
 * every refetch would save the whole cache to disk.
 */
export function useThread(scope: ThreadScope, pollIntervalMs: number) {
  const query = useQuery({ ...getThreadOptions(scope), staleTime: 0 });
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const shouldPoll =
    isFocused && isOnline && query.data !== undefined && !isAccessError(query.error);

  useEffect(() => {
    if (!shouldPoll) return;
    let isPolling = false;
    const timer = setInterval(async () => {
      if (isPolling || !focusManager.isFocused()) return;
      isPolling = true;
      await pollThread(scope);
      isPolling = false;
    }, pollIntervalMs);
    return () => clearInterval(timer);
  }, [pollIntervalMs, scope, shouldPoll]);

  return query;
}

export function useAudience(scope: ThreadScope) {
  return useQuery(getAudienceOptions(scope)).data;
}
