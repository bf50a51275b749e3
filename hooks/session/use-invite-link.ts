import AsyncStorage from "@react-native-async-storage/async-storage";
import { useCallback, useEffect, useState } from "react";
import { Linking } from "react-native";

import { parseJoinLink } from "@/lib/team/invites";

const STORAGE_KEY = "crewmark.pending-invite-code";

export type PendingInvite = { code: string | null; clear: () => void };

/** The code of a tapped invite link. It is stored: signing in means leaving for the mail app. */
export function useInviteLink(): PendingInvite {
  const [code, setCode] = useState<string | null>(null);

  useEffect(() => {
    function receiveUrl(url: string | null) {
      const linkCode = url && parseJoinLink(url);
      if (!linkCode) return;
      setCode(linkCode);
      AsyncStorage.setItem(STORAGE_KEY, linkCode).catch(console.warn);
    }
    async function restoreCode() {
      setCode(await AsyncStorage.getItem(STORAGE_KEY));
      receiveUrl(await Linking.getInitialURL());
    }
    restoreCode().catch(console.warn);
    const subscription = Linking.addEventListener("url", ({ url }) => receiveUrl(url));
    return () => subscription.remove();
  }, []);

  const clear = useCallback(() => {
    setCode(null);
    AsyncStorage.removeItem(STORAGE_KEY).catch(console.warn);
  }, []);

  return { code, clear };
}
