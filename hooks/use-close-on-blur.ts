import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useEffectEvent } from "react";

/** Closes a modal when its screen loses focus. On iOS it would cover the screen that a push opens. */
export function useCloseOnBlur(isOpen: boolean, onClose: () => void): void {
  const navigation = useContext(NavigationContext);
  const close = useEffectEvent(onClose);

  useEffect(() => {
    if (isOpen) return navigation?.addListener("blur", () => close());
  }, [isOpen, navigation]);
}
