import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Adapters } from "@/lib/adapters/types";
import { createApiClient } from "@/lib/api/client";
import { isTransientError } from "@/lib/api/errors";
import { DAY_MS } from "@/lib/time-zone";

export const TOKEN_KEY = "crewmark.session-token";
const SIGNED_OUT_TOKENS_KEY = "crewmark.signed-out-tokens";
const TOKEN_SAVED_AT_KEY = "crewmark.token-saved-at";
const TOKEN_REFRESH_INTERVAL_MS = 7 * DAY_MS;

/** The session token: its secure storage, its weekly exchange and its revocation. */
export function createCredentials({ apiUrl, files, secureStorage }: Adapters) {
  let token: string | null = null;

  const createClient = (clientToken: string) =>
    createApiClient({ apiUrl, files, getToken: () => clientToken });

  async function saveToken(newToken: string) {
    token = newToken;
    await secureStorage.setItem(TOKEN_KEY, newToken);
    await AsyncStorage.setItem(TOKEN_SAVED_AT_KEY, String(Date.now())).catch(console.warn);
  }

  async function deleteToken() {
    token = null;
    await secureStorage.deleteItem(TOKEN_KEY);
  }

  async function listSignedOutTokens(): Promise<string[]> {
    return JSON.parse((await secureStorage.getItem(SIGNED_OUT_TOKENS_KEY)) ?? "[]");
  }

  async function revokeSignedOutTokens() {
    for (const signedOutToken of await listSignedOutTokens()) {
      try {
        await createClient(signedOutToken).post("/auth/logout");
      } catch (error) {
        if (isTransientError(error)) return;
      }
      const remainingTokens = (await listSignedOutTokens()).filter(
        (other) => other !== signedOutToken,
      );
      await secureStorage.setItem(SIGNED_OUT_TOKENS_KEY, JSON.stringify(remainingTokens));
    }
  }

  async function refreshTokenIfDue() {
    const currentToken = token;
    const savedAt = Number(await AsyncStorage.getItem(TOKEN_SAVED_AT_KEY));
    if (!currentToken || Math.abs(Date.now() - savedAt) < TOKEN_REFRESH_INTERVAL_MS) return;
    const response = await createClient(currentToken).post("/auth/refresh");
    if (token === currentToken) await saveToken(response.token);
  }

  return {
    getToken: () => token,
    saveToken,
    deleteToken,

    async restoreToken() {
      token = await secureStorage.getItem(TOKEN_KEY);
      return token;
    },

    /** Offline, the token stays stored until the server can end its session and its pushes. */
    async revokeToken() {
      const tokens = [...(await listSignedOutTokens()), token];
      await secureStorage.setItem(SIGNED_OUT_TOKENS_KEY, JSON.stringify(tokens));
      await deleteToken();
      revokeSignedOutTokens().catch(console.warn);
    },

    /** Runs the calls that are due. One that fails is tried again the next time. */
    synchronize: () => Promise.allSettled([revokeSignedOutTokens(), refreshTokenIfDue()]),
  };
}
