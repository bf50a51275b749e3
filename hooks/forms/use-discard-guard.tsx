import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";

/**
 * Asks before leaving the screen while `isDirty`. Render `discardSheet` in the screen, and call
 * `allowLeave` before navigating away after a save.
 */
export function useDiscardGuard(isDirty: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  // An action that this screen has already seen is not prevented a second time.
  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isLeaveAllowed.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  function allowLeave() {
    isLeaveAllowed.current = true;
  }

  const discardSheet = (
    <ConfirmSheet
      visible={blockedAction !== null}
      title={t("common.discardChanges.title")}
      message={t("common.discardChanges.message")}
      confirmLabel={t("common.discard")}
      cancelLabel={t("common.discardChanges.keepEditing")}
      destructive
      onClose={() => setBlockedAction(null)}
      onDone={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );

  return { discardSheet, allowLeave };
}
