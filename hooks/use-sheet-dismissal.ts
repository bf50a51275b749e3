import { useRef } from "react";

/**
 * Defers an action until a `Sheet` is gone: iOS cannot present a camera, a share dialog or another
 * sheet while one is being dismissed. Pass the returned `onDismissed` to the `Sheet`.
 */
export function useSheetDismissal(onClose: () => void) {
  const pendingAction = useRef<(() => void) | undefined>(undefined);

  function closeAndRun(action: (() => void) | undefined) {
    pendingAction.current = action;
    onClose();
  }

  function onDismissed() {
    const action = pendingAction.current;
    pendingAction.current = undefined;
    action?.();
  }

  return { closeAndRun, onDismissed };
}
