import { useEffect, useEffectEvent } from "react";

type Conditions = { isRequested: boolean; isReady: boolean; timeoutMs: number };

/** Once `isRequested`, runs `action` as soon as `isReady`, or after `timeoutMs` regardless. */
export function useRunWhenReady(
  { isRequested, isReady, timeoutMs }: Conditions,
  action: () => void,
) {
  const runAction = useEffectEvent(action);
  useEffect(() => {
    if (!isRequested) return;
    const timeout = setTimeout(() => runAction(), isReady ? 0 : timeoutMs);
    return () => clearTimeout(timeout);
  }, [isRequested, isReady, timeoutMs]);
}
