import { useQuery, useQueryClient } from "@tanstack/react-query";

import { useAdapters } from "@/lib/adapters/context";
import type { PermissionStatus } from "@/lib/adapters/types";

const PERMISSION_QUERY_KEY = ["push-permission"];

/** Read again whenever the app returns to the foreground, as it does from system settings. */
export function usePushPermission(): PermissionStatus | undefined {
  const { push } = useAdapters();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => push.getPermission(),
    networkMode: "always",
    refetchOnWindowFocus: "always",
    meta: { persistence: "never" },
  }).data;
}

/** For a button: shows the system prompt, or opens settings when the prompt is blocked. */
export function useEnablePush() {
  const { push, openSettings } = useAdapters();
  const queryClient = useQueryClient();
  return async () => {
    if ((await push.getPermission()) === "blocked") return openSettings();
    queryClient.setQueryData(PERMISSION_QUERY_KEY, await push.requestPermission());
  };
}

/** For the moment when a user starts to expect an answer. It asks only if never asked before. */
export function useAskForPushPermission() {
  const { push } = useAdapters();
  const enablePush = useEnablePush();
  return async () => {
    if ((await push.getPermission()) === "undetermined") await enablePush();
  };
}
