import AsyncStorage from "@react-native-async-storage/async-storage";
import { createStore } from "zustand/vanilla";

import { createApiClient } from "@/lib/api/client";
import { hasErrorCode } from "@/lib/api/errors";
import type { Profile } from "@/lib/api/types";
import { restoreLanguage } from "@/lib/i18n/preference";
import { restoreServerTime } from "@/lib/server-time";

import { createCredentials } from "./credentials";
import { openUserScope, type UserScope, type UserScopeOptions } from "./user-scope";

/** Stored outside the query cache, because it must never expire or be evicted. */
const PROFILE_KEY = "crewmark.profile";

type SessionState =
  | { status: "loading" }
  | { status: "failed"; error: unknown }
  | { status: "signedOut"; hasExpired: boolean }
  | { status: "signedIn"; scope: UserScope };

export type Session = ReturnType<typeof createSession>;

export function createSession(options: UserScopeOptions) {
  const { apiUrl, files } = options.adapters;
  const state = createStore<SessionState>(() => ({ status: "loading" }));
  const credentials = createCredentials(options.adapters);
  const api = createApiClient({ apiUrl, files, getToken: credentials.getToken });

  const setState = (nextState: SessionState) => state.setState(nextState, true);

  function findScope() {
    const current = state.getState();
    return current.status === "signedIn" ? current.scope : undefined;
  }

  async function loadProfile(): Promise<Profile> {
    const storedProfile = await AsyncStorage.getItem(PROFILE_KEY);
    return storedProfile ? JSON.parse(storedProfile) : api.get("/me");
  }

  async function openSession() {
    const access = { getToken: credentials.getToken, onUnauthorized: expireSession };
    try {
      const scope = await openUserScope(await loadProfile(), access, options);
      setState({ status: "signedIn", scope });
    } catch (error) {
      if (hasErrorCode(error, "unauthorized")) await expireSession();
      else setState({ status: "failed", error });
    }
  }

  async function expireSession() {
    const scope = findScope();
    setState({ status: "signedOut", hasExpired: true });
    await Promise.all([scope?.closeAndDeleteCache(), credentials.deleteToken()]);
    await AsyncStorage.removeItem(PROFILE_KEY);
  }

  return {
    state,
    /** For the sign-in calls, which are never retried. */
    api,
    synchronizeCredentials: credentials.synchronize,

    /** Opens the stored session without waiting for the network. */
    async restore() {
      try {
        const [token] = await Promise.all([
          credentials.restoreToken(),
          restoreLanguage(),
          restoreServerTime(),
        ]);
        if (token) await openSession();
        else setState({ status: "signedOut", hasExpired: false });
        void credentials.synchronize();
      } catch (error) {
        setState({ status: "failed", error });
      }
    },

    async signIn(token: string) {
      await AsyncStorage.removeItem(PROFILE_KEY);
      await credentials.saveToken(token);
      await openSession();
    },

    /** Deletes everything that the phone holds for the user, unsent changes included. */
    async signOut() {
      // The scope is closed even if deleting fails, so the session must end too.
      await findScope()?.closeAndDeleteAll().catch(console.warn);
      await credentials.revokeToken();
      setState({ status: "signedOut", hasExpired: false });
      await AsyncStorage.removeItem(PROFILE_KEY);
    },

    saveProfile: (profile: Profile) => AsyncStorage.setItem(PROFILE_KEY, JSON.stringify(profile)),
    close: () => findScope()?.close(),
  };
}
